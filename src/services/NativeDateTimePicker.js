import DateTimePicker, {
    DateTimePickerAndroid
} from "@react-native-community/datetimepicker";
import { format } from "date-fns/format";
import { parseISO } from "date-fns/parseISO";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";

import BottomSheet from "@/components/BottomSheet";
import Button from "@/components/Button";
import { useTheme } from "@/hooks/useTheme";

// The pickers work in the device's zone. No zone changed its clocks on this date.
const TIME_REFERENCE_DATE = "2001-01-10";

const toPickerDate = (mode, value) =>
    parseISO(mode === "time" ? `${TIME_REFERENCE_DATE}T${value}` : `${value}T12:00`);

const fromPickerDate = (mode, date) =>
    format(date, mode === "time" ? "HH:mm" : "yyyy-MM-dd");

const getSharedProps = ({ mode, minimumDate, maximumDate, minuteInterval }) => ({
    mode,
    minuteInterval,
    minimumDate: minimumDate && parseISO(`${minimumDate}T00:00`),
    maximumDate: maximumDate && parseISO(`${maximumDate}T23:59`)
});

// The library's component reopens the dialog whenever a callback changes, which would
// discard the user's selection on every render. The imperative API opens it once.
const AndroidPicker = (props) => {
    const { mode, value, hour24, onConfirm, onCancel } = props;

    const openDialog = useEffectEvent(() =>
        DateTimePickerAndroid.open({
            ...getSharedProps(props),
            value: toPickerDate(mode, value),
            is24Hour: hour24,
            onValueChange: (_, date) => onConfirm(fromPickerDate(mode, date)),
            onDismiss: onCancel
        })
    );

    useEffect(() => {
        openDialog();
    }, []);

    return null;
};

const IosPicker = (props) => {
    const { mode, title, value, hour24, onConfirm, onCancel } = props;
    const theme = useTheme();
    const [selectedDate, setSelectedDate] = useState(() => toPickerDate(mode, value));
    // iOS takes the 12- or 24-hour wheel from the locale.
    const clockLocale = hour24 ? "en_GB" : "en_US";

    return (
        <BottomSheet title={title} onClose={onCancel}>
            <DateTimePicker
                {...getSharedProps(props)}
                value={selectedDate}
                display={mode === "time" ? "spinner" : "inline"}
                locale={mode === "time" ? clockLocale : undefined}
                themeVariant={theme.isDark ? "dark" : "light"}
                accentColor={theme.accent}
                onValueChange={(_, date) => setSelectedDate(date)}
                style={styles.picker}
            />
            <Button
                label="Done"
                onPress={() => onConfirm(fromPickerDate(mode, selectedDate))}
            />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    picker: { alignSelf: "center" }
});

export default Platform.OS === "android" ? AndroidPicker : IosPicker;
