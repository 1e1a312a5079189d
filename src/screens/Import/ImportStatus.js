import { useEffect } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";

import EmptyState from "@/components/EmptyState";
import { formatCount } from "@/utils/formatNumber";

import FileName from "./FileName";

const describeState = ({ status, message, nightCount }) => {
    if (status === "reading") {
        return {
            icon: "document-text",
            sky: "night",
            title: "Looking for nights",
            message: "A long history can take a few seconds."
        };
    }
    if (status === "failed") {
        return { icon: "document", sky: "dusk", title: "Nothing was imported", message };
    }
    return {
        icon: "checkmark",
        sky: "dawn",
        title: `${formatCount(nightCount, "night")} added`,
        message: "Your sleep log and your stats are up to date."
    };
};

/** Renders the "reading", "failed" and "imported" states of useCsvImport. */
const ImportStatus = ({ state }) => {
    const { icon, sky, title, message } = describeState(state);

    useEffect(() => {
        AccessibilityInfo.announceForAccessibility(`${title}. ${message}`);
    }, [title, message]);

    return (
        <EmptyState icon={icon} sky={sky} title={title} message={message}>
            {state.fileName && (
                <View style={styles.fileName}>
                    <FileName name={state.fileName} />
                </View>
            )}
        </EmptyState>
    );
};

const styles = StyleSheet.create({
    fileName: { flexDirection: "row", justifyContent: "center" }
});

export default ImportStatus;
