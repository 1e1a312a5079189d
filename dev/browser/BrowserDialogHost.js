import { useEffect, useState } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import BottomSheet from "@/components/BottomSheet";
import Button from "@/components/Button";
import Text from "@/components/Text";

const REQUEST_EVENT = "sunwake:confirmation";

export const browserDialogs = {
    requestConfirmation: (options) =>
        new Promise((resolve) => {
            window.dispatchEvent(
                new CustomEvent(REQUEST_EVENT, { detail: { ...options, resolve } })
            );
        })
};

/** Shows the requests of browserDialogs above its children. */
const BrowserDialogHost = ({ children }) => {
    const [request, setRequest] = useState(null);

    useEffect(() => {
        const handleRequest = (event) => setRequest(event.detail);

        window.addEventListener(REQUEST_EVENT, handleRequest);
        return () => window.removeEventListener(REQUEST_EVENT, handleRequest);
    }, []);

    const closeDialog = (isConfirmed) => {
        setRequest(null);
        request.resolve(isConfirmed);
    };

    return (
        <SafeAreaProvider>
            {children}
            {request && (
                <BottomSheet title={request.title} onClose={() => closeDialog(false)}>
                    <Text color="textSecondary" align="center">
                        {request.message}
                    </Text>
                    <Button
                        label={request.confirmLabel}
                        tone={request.isDestructive ? "danger" : "accent"}
                        onPress={() => closeDialog(true)}
                    />
                    <Button
                        variant="plain"
                        label={request.cancelLabel ?? "Cancel"}
                        onPress={() => closeDialog(false)}
                    />
                </BottomSheet>
            )}
        </SafeAreaProvider>
    );
};

export default BrowserDialogHost;
