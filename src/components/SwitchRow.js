import ListRow from "./ListRow";
import SwitchIndicator from "./SwitchIndicator";

/** A ListRow that toggles as a whole, so that its touch target is the full row. */
const SwitchRow = ({ isOn, onChange, ...rowProps }) => (
    <ListRow
        role="switch"
        aria-checked={isOn}
        onPress={() => onChange(!isOn)}
        accessoryIcon={null}
        trailing={<SwitchIndicator isOn={isOn} />}
        {...rowProps}
    />
);

export default SwitchRow;
