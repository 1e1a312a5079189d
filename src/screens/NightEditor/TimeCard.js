import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import Card from "@/components/Card";
import Figure from "@/components/Figure";
import Icon from "@/components/Icon";
import PickerDialog from "@/components/PickerDialog";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { getRecordedClockTime, getRecordedDate } from "@/domain/time/isoDateTime";
import { useLayout } from "@/hooks/useLayout";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { selectUsualTimes } from "@/state/selectors/nightSelectors";
import { SPACING } from "@/theme/metrics";
import { formatDate } from "@/utils/formatDate";
import { formatClockTime } from "@/utils/formatTime";

import ClearButton from "./ClearButton";
import { TIME_FIELDS } from "./timeFields";

/** onChange receives a clock time, or null when cleared. A null onNow hides "Now". */
const TimeCard = ({ field, isoDateTime, onChange, onNow, style }) => {
    const { label, icon, defaultTime } = TIME_FIELDS[field];
    const hour24 = useSelector(selectHour24);
    const usualTimes = useSelector(selectUsualTimes);
    const { isNarrow } = useLayout();
    const [isPickerOpen, setIsPickerOpen] = useState(false);

    const clockTime = isoDateTime && getRecordedClockTime(isoDateTime);
    const timeText = clockTime && formatClockTime(clockTime, hour24);
    const weekday =
        isoDateTime &&
        formatDate(getRecordedDate(isoDateTime), isNarrow ? "EEE" : "EEEE");

    return (
        <Card style={[styles.card, style]}>
            <Touchable
                aria-label={`${label}, ${clockTime ? `${timeText}, ${weekday}` : "not set"}`}
                onPress={() => setIsPickerOpen(true)}
                style={styles.field}
            >
                <View style={styles.labelRow}>
                    <Icon name={icon} size={16} color="sleep" />
                    <Text variant="label" color="textSecondary">
                        {label}
                    </Text>
                </View>
                <Figure
                    variant="title"
                    color={clockTime ? "text" : "textSecondary"}
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={(isNarrow || !hour24) && styles.compactTime}
                >
                    {timeText ?? "––:––"}
                </Figure>
                <Text variant="caption" color="textSecondary">
                    {weekday ?? "Tap to set"}
                </Text>
            </Touchable>
            {clockTime && (
                <ClearButton
                    fieldName={label.toLowerCase()}
                    onPress={() => onChange(null)}
                    style={styles.clear}
                />
            )}
            {onNow && (
                <Button
                    label="Now"
                    aria-label={`Set ${label.toLowerCase()} to now`}
                    variant="plain"
                    tone="sleep"
                    onPress={onNow}
                    style={styles.now}
                />
            )}
            {isPickerOpen && (
                <PickerDialog
                    mode="time"
                    title={label}
                    value={clockTime ?? usualTimes?.[field] ?? defaultTime}
                    onConfirm={onChange}
                    onClose={() => setIsPickerOpen(false)}
                />
            )}
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0 },
    field: { gap: SPACING.xs, padding: SPACING.lg },
    labelRow: { flexDirection: "row", alignItems: "center", gap: 6 },
    compactTime: { fontSize: 28 },
    clear: { position: "absolute", top: 3, right: 0 },
    now: { position: "absolute", bottom: 3, right: 0, paddingHorizontal: SPACING.md }
});

export default TimeCard;
