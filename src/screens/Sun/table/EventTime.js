import { StyleSheet } from "react-native";

import Text from "@/components/Text";

const PERIOD_PATTERN = /( [AP]M)/;

/** Sets a time or an interval compactly enough for "10:03–10:23 PM" to fit a column. */
const EventTime = ({ text }) => {
    const parts = text.split(PERIOD_PATTERN);

    return (
        <Text align="right" style={parts.length > 1 ? styles.hour12 : styles.hour24}>
            {parts.map((part, index) =>
                index % 2 === 0 ? (
                    part
                ) : (
                    <Text key={index} color="textSecondary" style={styles.period}>
                        {part}
                    </Text>
                )
            )}
        </Text>
    );
};

const styles = StyleSheet.create({
    hour24: { fontSize: 14 },
    hour12: { fontSize: 13 },
    period: { fontSize: 11 }
});

export default EventTime;
