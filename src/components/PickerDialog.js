import { useSelector } from "react-redux";

import { useServices } from "@/hooks/useServices";
import { selectHour24 } from "@/state/reducers/settingsReducer";

/**
 * The platform's date or time picker, open for as long as it is rendered. mode is "date"
 * (values are "YYYY-MM-DD") or "time" ("HH:mm"). Other props: title, value, minimumDate,
 * maximumDate, minuteInterval. onClose follows both confirmation and cancellation.
 */
const PickerDialog = ({ onConfirm, onClose, ...pickerProps }) => {
    const { DateTimePicker } = useServices();
    const hour24 = useSelector(selectHour24);

    const handleConfirm = (value) => {
        onClose();
        onConfirm(value);
    };

    return (
        <DateTimePicker
            hour24={hour24}
            onConfirm={handleConfirm}
            onCancel={onClose}
            {...pickerProps}
        />
    );
};

export default PickerDialog;
