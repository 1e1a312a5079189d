import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import { useBackupImport } from "@/hooks/useBackupImport";
import { useLayout } from "@/hooks/useLayout";
import { SPACING } from "@/theme/metrics";

const FEATURES = [
    { icon: "sunny-outline", text: "Sun times for any place, offline" },
    { icon: "moon-outline", text: "A sleep log that takes one tap" },
    { icon: "shield-checkmark-outline", text: "No account, no ads, no tracking" }
];

const FirstRunActions = () => {
    const { isWide } = useLayout();
    const { importBackup, isImporting } = useBackupImport();

    return (
        <View style={[styles.container, isWide && styles.wideContainer]}>
            <View style={[styles.features, isWide && styles.column]}>
                {FEATURES.map(({ icon, text }) => (
                    <View key={icon} style={styles.feature}>
                        <Icon name={icon} size={22} />
                        <Text style={styles.featureText}>{text}</Text>
                    </View>
                ))}
            </View>
            <View style={[styles.buttons, isWide && styles.column]}>
                <Button label="Add a place" onPress={() => router.navigate("/places")} />
                <Button
                    variant="plain"
                    tone="text"
                    label="Restore a backup"
                    isBusy={isImporting}
                    onPress={importBackup}
                />
            </View>
        </View>
    );
};

const styles = StyleSheet.create({
    container: { gap: SPACING.xl },
    wideContainer: {
        flexDirection: "row",
        justifyContent: "space-between",
        paddingBottom: SPACING.xxl
    },
    column: { flex: 1, maxWidth: 340 },
    features: { gap: SPACING.md },
    feature: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
    featureText: { flex: 1, fontSize: 16 },
    buttons: { gap: SPACING.xs }
});

export default FirstRunActions;
