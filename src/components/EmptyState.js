import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";

import StateIllustration from "./StateIllustration";
import Text from "./Text";

/** An empty, locked or error state: a drawing, a title, a sentence, and actions as children. */
const EmptyState = ({ icon, sky, title, message, children }) => (
    <View style={styles.container}>
        <StateIllustration icon={icon} sky={sky} />
        <View style={styles.block}>
            <Text role="heading" variant="value" align="center">
                {title}
            </Text>
            {message && (
                <Text color="textSecondary" align="center">
                    {message}
                </Text>
            )}
        </View>
        {children && <View style={styles.block}>{children}</View>}
    </View>
);

const styles = StyleSheet.create({
    container: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: SPACING.xl,
        paddingVertical: SPACING.xxl
    },
    block: { width: "100%", maxWidth: 300, gap: SPACING.sm }
});

export default EmptyState;
