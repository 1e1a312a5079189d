import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import GradientCard from "@/components/GradientCard";
import Text from "@/components/Text";
import { getLocalClockTime } from "@/domain/time/localTime";
import { useLayout } from "@/hooks/useLayout";
import { useSuggestedNight } from "@/hooks/useSuggestedNight";
import { selectCurrentTime, selectDeviceTimeZone } from "@/state/reducers/clockReducer";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";
import { formatNightTimes } from "@/utils/formatNight";

const selectGreeting = (state) => {
    const clockTime = getLocalClockTime(
        selectCurrentTime(state),
        selectDeviceTimeZone(state)
    );

    if (clockTime < "12:00") return "Good morning";
    return clockTime < "18:00" ? "Good afternoon" : "Good evening";
};

const UsualTimesCard = ({ style }) => {
    const { suggestion, saveSuggestion, adjustSuggestion } = useSuggestedNight();
    const greeting = useSelector(selectGreeting);
    const hour24 = useSelector(selectHour24);
    const { isLargeText } = useLayout();
    const buttonStyle = !isLargeText && styles.button;

    if (!suggestion) return null;
    return (
        <GradientCard style={style}>
            <View style={styles.texts}>
                <Text role="heading" variant="value">
                    {greeting}
                </Text>
                <Text>{`Did you sleep your usual ${formatNightTimes(suggestion, hour24)}?`}</Text>
            </View>
            <View style={[styles.buttons, !isLargeText && styles.row]}>
                <Button
                    label="Yes, log it"
                    tone="sleep"
                    isCompact
                    onPress={saveSuggestion}
                    style={buttonStyle}
                />
                <Button
                    label="Adjust"
                    variant="tinted"
                    tone="sleep"
                    isCompact
                    onPress={adjustSuggestion}
                    style={buttonStyle}
                />
            </View>
        </GradientCard>
    );
};

const styles = StyleSheet.create({
    texts: { gap: 2 },
    buttons: { gap: SPACING.sm },
    row: { flexDirection: "row" },
    button: { flex: 1 }
});

export default UsualTimesCard;
