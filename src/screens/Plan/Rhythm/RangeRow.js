import ListRow from "@/components/ListRow";
import Stepper from "@/components/Stepper";

const VALUE_WIDTH = 56;

/** A row whose stepper moves value by increment within range, { min, max }. */
const RangeRow = ({
    label,
    value,
    valueText = String(value),
    range,
    increment = 1,
    onChange
}) => (
    <ListRow
        title={label}
        control={
            <Stepper
                label={label.toLowerCase()}
                valueText={valueText}
                valueWidth={VALUE_WIDTH}
                canDecrease={value > range.min}
                canIncrease={value < range.max}
                onDecrease={() => onChange(value - increment)}
                onIncrease={() => onChange(value + increment)}
            />
        }
    />
);

export default RangeRow;
