import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import Button from "@/components/Button";
import { SPACING } from "@/theme/metrics";
import { formatCount } from "@/utils/formatNumber";

const MAX_WIDTH = 420;

const openSleepLog = () =>
    router.dismissTo({ pathname: "/sleep", params: { view: "log" } });

/** Returns the props of the main button, and of a second button if there is one. */
const listActions = ({ status, preview }, onChooseFile, onImport) => {
    const chooseAnotherFile = { label: "Choose another file", onPress: onChooseFile };

    if (status === "idle") {
        return [
            { label: "Choose a CSV file", icon: "document-text", onPress: onChooseFile }
        ];
    }
    if (status === "reading") return [{ label: "Reading file", isBusy: true }];
    if (status === "imported") {
        return [{ label: "Open sleep log", onPress: openSleepLog }, chooseAnotherFile];
    }
    if (status === "failed" || preview.newNights.length === 0) return [chooseAnotherFile];

    const importNewNights = {
        label: `Import ${formatCount(preview.newNights.length, "night")}`,
        isBusy: status === "importing",
        onPress: onImport
    };
    return [importNewNights, chooseAnotherFile];
};

const ImportActions = ({ state, onChooseFile, onImport }) => {
    const [mainAction, secondAction] = listActions(state, onChooseFile, onImport);

    return (
        <View style={styles.actions}>
            <Button tone="sleep" {...mainAction} />
            {secondAction && <Button tone="sleep" variant="plain" {...secondAction} />}
        </View>
    );
};

const styles = StyleSheet.create({
    actions: { alignSelf: "center", width: "100%", maxWidth: MAX_WIDTH, gap: SPACING.xs }
});

export default ImportActions;
