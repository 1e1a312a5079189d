import { router } from "expo-router";
import { useEffect } from "react";

import { useServices } from "./useServices";

/** Opens Events when a notification is tapped, including the one that launched the app. */
export const useNotificationResponse = () => {
    const { notifier } = useServices();

    useEffect(() => {
        const subscription = notifier.addResponseListener(() =>
            router.navigate("/events")
        );

        return () => subscription.remove();
    }, [notifier]);
};
