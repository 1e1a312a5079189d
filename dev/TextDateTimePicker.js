import { useState } from "react";

import BottomSheet from "@/components/BottomSheet";
import Button from "@/components/Button";
import TextField from "@/components/TextField";
import { clockTimeSchema, dateSchema } from "@/domain/schemas/fieldSchemas";

const FIELDS = {
    date: { label: "Date (YYYY-MM-DD)", icon: "calendar-outline", schema: dateSchema },
    time: { label: "Time (HH:mm)", icon: "time-outline", schema: clockTimeSchema }
};

/** Stands in for the native pickers in the browser and in screen tests. */
const TextDateTimePicker = ({
    mode,
    title,
    value,
    minimumDate,
    maximumDate,
    onConfirm,
    onCancel
}) => {
    const [text, setText] = useState(value);
    const { label, icon, schema } = FIELDS[mode];
    const isInRange = !(text < minimumDate) && !(text > maximumDate);
    const isValid = schema.safeParse(text).success && isInRange;

    return (
        <BottomSheet title={title} onClose={onCancel}>
            <TextField label={label} icon={icon} value={text} onChangeText={setText} />
            <Button label="Done" disabled={!isValid} onPress={() => onConfirm(text)} />
        </BottomSheet>
    );
};

export default TextDateTimePicker;
