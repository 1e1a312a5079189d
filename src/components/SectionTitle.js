import { StyleSheet } from "react-native";

import { SPACING } from "@/theme/metrics";

import Text from "./Text";

const SectionTitle = ({ children }) => (
    <Text role="heading" variant="label" color="textSecondary" style={styles.title}>
        {children}
    </Text>
);

const styles = StyleSheet.create({
    title: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xs }
});

export default SectionTitle;
