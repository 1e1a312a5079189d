import NetInfo from "@react-native-community/netinfo";

export const createNetworkStatus = () => {
    // By default NetInfo probes a Google URL on iOS.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    return {
        // isConnected is null while the state is unknown.
        isOffline: async () => (await NetInfo.fetch()).isConnected === false
    };
};
