import { useRouter } from "expo-router";
import { useCallback } from "react";

/** Returns a function that closes the screen, or opens the Dashboard if it is the only one. */
export const useGoBack = () => {
    const router = useRouter();

    return useCallback(() => {
        if (router.canGoBack()) router.back();
        else router.replace("/");
    }, [router]);
};
