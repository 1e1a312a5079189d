import { useEffect, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { SetToastContext, ToastContext } from "@/hooks/useToast";

const TOAST_TIMEOUT_MS = 5000;

const ToastProvider = ({ children }) => {
    const [toast, setToast] = useState(null);

    useEffect(() => {
        if (!toast) return undefined;

        AccessibilityInfo.announceForAccessibility(toast.message);
        const timeoutId = setTimeout(() => setToast(null), TOAST_TIMEOUT_MS);
        return () => clearTimeout(timeoutId);
    }, [toast]);

    return (
        <SetToastContext value={setToast}>
            <ToastContext value={toast}>{children}</ToastContext>
        </SetToastContext>
    );
};

export default ToastProvider;
