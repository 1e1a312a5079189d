import { StyleSheet, View } from "react-native";

import Text from "@/components/Text";
import { TYPOGRAPHY } from "@/theme/typography";

const EventCell = ({ label, text, dayOffset, isMissing }) => (
    <View
        accessible
        aria-label={[label, text, dayOffset].filter(Boolean).join(", ")}
        style={styles.cell}
    >
        <Text
            color={isMissing ? "textSecondary" : "text"}
            align="right"
            style={isMissing ? styles.missing : styles.time}
        >
            {text}
        </Text>
        {dayOffset && (
            <Text variant="caption" color="accent" align="right">
                {dayOffset}
            </Text>
        )}
    </View>
);

const styles = StyleSheet.create({
    cell: { flex: 1 },
    time: { fontSize: 14 },
    missing: { fontSize: TYPOGRAPHY.caption.fontSize }
});

export default EventCell;
