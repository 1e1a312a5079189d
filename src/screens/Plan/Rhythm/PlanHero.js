import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Figure from "@/components/Figure";
import GradientCard from "@/components/GradientCard";
import Text from "@/components/Text";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { formatClockTime } from "@/utils/formatTime";

/** A gradient card around one large wake time; children follow the message. */
const PlanHero = ({ variant = "dawn", title, wakeTime, message, children }) => {
    const hour24 = useSelector(selectHour24);
    const wakeText = formatClockTime(wakeTime, hour24);

    return (
        <GradientCard variant={variant}>
            <View
                accessible
                aria-label={`${title} ${wakeText}. ${message}`}
                style={styles.texts}
            >
                <Text variant="bodyStrong">{title}</Text>
                <Figure variant="display">{wakeText}</Figure>
                <Text>{message}</Text>
            </View>
            {children}
        </GradientCard>
    );
};

const styles = StyleSheet.create({
    texts: { gap: 2 }
});

export default PlanHero;
