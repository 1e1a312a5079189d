import Storage from "expo-sqlite/kv-store";

import { createDeviceServices } from "@/services/createDeviceServices";

export const environment = {
    scenarioName: process.env.EXPO_PUBLIC_SCENARIO,
    createServices: createDeviceServices,
    storage: {
        getItem: (key) => Storage.getItemSync(key),
        setItem: (key, value) => Storage.setItemSync(key, value)
    }
};
