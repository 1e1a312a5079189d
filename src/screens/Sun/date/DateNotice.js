import { StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import Notice from "@/components/Notice";
import { MAX_YEAR, MIN_YEAR } from "@/domain/time/supportedDates";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";

const YEAR_RANGE = `from ${MIN_YEAR} to ${MAX_YEAR}`;

/** Explains why today is shown in place of the rejectedRequest of useSunDate. */
const DateNotice = ({ request, onUnlock, onDismiss }) => {
    const dismissButton = <Button variant="plain" label="Dismiss" onPress={onDismiss} />;

    if (request.reason === "invalid") {
        return (
            <Notice
                title="That date can’t be shown"
                message={`The link needs a real date ${YEAR_RANGE}. This is today instead.`}
            >
                <View style={styles.actions}>{dismissButton}</View>
            </Notice>
        );
    }
    return (
        <Notice
            icon="lock-closed"
            title={`${formatDate(request.date, "d MMMM yyyy")} needs Plus`}
            message={`This is today instead. Plus opens any date ${YEAR_RANGE}.`}
        >
            <View style={styles.actions}>
                {dismissButton}
                <Button isCompact variant="tinted" label="See Plus" onPress={onUnlock} />
            </View>
        </Notice>
    );
};

const styles = StyleSheet.create({
    actions: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "flex-end",
        gap: SPACING.sm
    }
});

export default DateNotice;
