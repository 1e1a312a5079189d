import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef } from "react";

import { useGoBack } from "./useGoBack";
import { useServices } from "./useServices";

const DISCARD_DIALOG = {
    title: "Discard your changes?",
    message: "What you entered has not been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
    isDestructive: true
};

/**
 * Asks for confirmation before any navigation removes the screen while hasChanges is true.
 * Returns leaveScreen(navigate = goBack), which navigates without asking, as after a save.
 */
export const useDiscardGuard = (hasChanges) => {
    const navigation = useNavigation();
    const goBack = useGoBack();
    const { dialogs } = useServices();
    const isLeavingRef = useRef(false);

    usePreventRemove(hasChanges, async ({ data }) => {
        if (isLeavingRef.current || (await dialogs.requestConfirmation(DISCARD_DIALOG))) {
            navigation.dispatch(data.action);
        }
    });

    return (navigate = goBack) => {
        isLeavingRef.current = true;
        navigate();
    };
};
