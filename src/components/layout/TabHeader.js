import { StyleSheet, View } from "react-native";

import { SPACING, TOUCH_TARGET_SIZE } from "@/theme/metrics";

import Text from "../Text";

/** The large title of a tab, with an optional action at its end. */
const TabHeader = ({ title, action }) => (
    <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
            {title}
        </Text>
        {action}
    </View>
);

const styles = StyleSheet.create({
    header: { flexDirection: "row", alignItems: "center", minHeight: TOUCH_TARGET_SIZE },
    title: { flex: 1, paddingLeft: SPACING.xs }
});

export default TabHeader;
