import { StyleSheet, View } from "react-native";

import { useServices } from "@/hooks/useServices";

import BottomSheet from "../BottomSheet";
import Button from "../Button";
import StateIllustration from "../StateIllustration";
import Text from "../Text";

/** Explains how to allow notifications after the system has refused permission. */
const PermissionSheet = ({ onClose }) => {
    const { openSystemSettings } = useServices();

    const handleSettingsPress = () => {
        onClose();
        openSystemSettings();
    };

    return (
        <BottomSheet title="Notifications are off" onClose={onClose}>
            <View style={styles.illustration}>
                <StateIllustration icon="notifications-off" sky="dusk" />
            </View>
            <Text color="textSecondary" align="center">
                Allow notifications for Sunwake in your system settings, then turn the
                reminder on again.
            </Text>
            <Button label="Open system settings" onPress={handleSettingsPress} />
            <Button variant="plain" label="Not now" onPress={onClose} />
        </BottomSheet>
    );
};

const styles = StyleSheet.create({
    illustration: { alignItems: "center" }
});

export default PermissionSheet;
