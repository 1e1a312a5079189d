import NetInfo from "@react-native-community/netinfo";

import { createNetworkStatus } from "@/services/networkStatus";

jest.mock("@react-native-community/netinfo", () => ({
    configure: jest.fn(),
    fetch: jest.fn()
}));

test("turns off NetInfo's reachability request", () => {
    createNetworkStatus();

    const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
    expect(reachabilityShouldRun()).toBe(false);
});

// Without the reachability request, isInternetReachable is always false.
test.each([
    [false, true],
    [true, false],
    [null, false]
])("maps isConnected %p to isOffline %p", async (isConnected, expectedIsOffline) => {
    NetInfo.fetch.mockResolvedValue({ isConnected, isInternetReachable: false });

    expect(await createNetworkStatus().isOffline()).toBe(expectedIsOffline);
});
