import { StyleSheet, View } from "react-native";

import Icon from "@/components/Icon";
import SegmentedControl from "@/components/SegmentedControl";
import Text from "@/components/Text";
import { SPACING } from "@/theme/metrics";

/** A row of a ListGroup with a SegmentedControl under its label. */
const ChoiceRow = ({ icon, label, ...controlProps }) => (
    <View style={styles.row}>
        <View style={styles.header}>
            <Icon name={icon} color="accent" />
            <Text>{label}</Text>
        </View>
        <SegmentedControl label={label} {...controlProps} />
    </View>
);

const styles = StyleSheet.create({
    row: { gap: SPACING.sm, paddingVertical: SPACING.md },
    header: { flexDirection: "row", alignItems: "center", gap: SPACING.md }
});

export default ChoiceRow;
