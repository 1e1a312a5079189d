import { StyleSheet, View } from "react-native";

import Text from "@/components/Text";
import { TYPOGRAPHY } from "@/theme/typography";

import EventTime from "./EventTime";

const EventCell = ({ label, text, dayOffset, isMissing }) => (
    <View accessible aria-label={[label, text, dayOffset].filter(Boolean).join(", ")}>
        {isMissing ? (
            <Text color="textSecondary" align="right" style={styles.missing}>
                {text}
            </Text>
        ) : (
            <EventTime text={text} />
        )}
        {dayOffset && (
            <Text variant="caption" color="accent" align="right">
                {dayOffset}
            </Text>
        )}
    </View>
);

const styles = StyleSheet.create({
    missing: { fontSize: TYPOGRAPHY.caption.fontSize }
});

export default EventCell;
