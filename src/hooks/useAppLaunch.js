import { loadAsync as loadFontsAsync } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";

import { openDatabase } from "@/database/openDatabase";
import { createAppStore } from "@/state/createAppStore";
import { FONT_SOURCES } from "@/theme/fontSources";

const loadStore = async (services) => {
    // The fonts come first, because the error screen needs them too.
    await loadFontsAsync(FONT_SOURCES);
    const database = await openDatabase(await services.openSqliteClient());

    return createAppStore(database, services);
};

/** Returns { store, error, retryLaunch }; store and error are undefined while loading. */
export const useAppLaunch = (services) => {
    const [attemptCount, setAttemptCount] = useState(0);
    const [result, setResult] = useState(null);

    useEffect(() => {
        loadStore(services).then(
            (store) => setResult({ store }),
            (error) => setResult({ error })
        );
    }, [services, attemptCount]);

    useEffect(() => {
        if (result) SplashScreen.hide();
    }, [result]);

    return { ...result, retryLaunch: () => setAttemptCount(attemptCount + 1) };
};
