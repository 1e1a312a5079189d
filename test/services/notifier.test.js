// The JavaScript of expo-notifications runs for real, over mocked native modules.
import { DeviceEventEmitter, Platform } from "react-native";

import { createNotificationId } from "@/domain/reminders/notificationChanges";

// jest-expo otherwise reports Expo Go, in which the library warns on import.
jest.mock("expo", () => ({
    ...jest.requireActual("expo"),
    isRunningInExpoGo: () => false
}));

const EVENT_KEY = "juneSolstice:2027-06-21";
const DATE = new Date("2027-06-20T09:00:00+02:00");
const CONTENT = { title: "Summer solstice tomorrow", body: "Monday 21 June in Berlin." };
const REQUEST = { identifier: "pending-id", content: CONTENT };
const RESPONSE = { notification: { request: REQUEST } };

const scheduler = {
    scheduleNotificationAsync: jest.fn(async (identifier) => identifier),
    cancelScheduledNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: async () => [REQUEST]
};
const permissions = {
    getPermissionsAsync: async () => ({ status: "undetermined" }),
    // Android 13 reports `granted: true` with this status when notifications are blocked.
    requestPermissionsAsync: jest.fn(async () => ({ status: "denied", granted: true }))
};
const emitter = {
    addListener: () => {},
    removeListeners: () => {},
    getLastNotificationResponse: jest.fn(() => null),
    clearLastNotificationResponse: jest.fn()
};
const channelManager = { setNotificationChannelAsync: jest.fn() };

// The library looks its native modules up on import, so they are registered first.
Object.assign(globalThis.expo.modules, {
    ExpoNotificationScheduler: scheduler,
    ExpoNotificationPermissionsModule: permissions,
    ExpoNotificationsEmitter: emitter,
    ExpoNotificationChannelManager: channelManager,
    ExpoNotificationChannelGroupManager: {}
});
const { createNotifier } = require("@/services/notifier");

beforeEach(() => {
    jest.clearAllMocks();
    // On iOS, the library logs that channels are an Android feature.
    jest.spyOn(console, "debug").mockImplementation(() => {});
});

test("schedules an audible notification with a date trigger", async () => {
    await createNotifier().schedule(EVENT_KEY, DATE, CONTENT);

    expect(scheduler.scheduleNotificationAsync).toHaveBeenCalledWith(
        expect.any(String),
        { ...CONTENT, sound: true },
        { type: "date", timestamp: DATE.getTime(), channelId: "reminders" }
    );
});

test("schedules under the id that reconciliation expects", async () => {
    const notificationId = await createNotifier().schedule(EVENT_KEY, DATE, CONTENT);

    expect(notificationId).toBe(createNotificationId(EVENT_KEY, DATE, CONTENT));
});

test("cancels by id", async () => {
    await createNotifier().cancel("pending-id");

    expect(scheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith("pending-id");
});

test("returns the ids of pending notifications", async () => {
    expect(await createNotifier().getScheduledIds()).toEqual(["pending-id"]);
});

test("reads the permission status without prompting", async () => {
    expect(await createNotifier().getPermissionStatus()).toBe("undetermined");
    expect(permissions.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("returns the status of a permission request", async () => {
    expect(await createNotifier().requestPermission()).toBe("denied");
});

if (Platform.OS === "android") {
    test("creates the channel before it prompts", async () => {
        await createNotifier().requestPermission();

        expect(
            channelManager.setNotificationChannelAsync.mock.invocationCallOrder[0]
        ).toBeLessThan(permissions.requestPermissionsAsync.mock.invocationCallOrder[0]);
    });

    test("creates the channel once when it schedules without a prompt", async () => {
        const notifier = createNotifier();

        await notifier.schedule(EVENT_KEY, DATE, CONTENT);
        await notifier.schedule("sunset:2027-06-20", DATE, CONTENT);

        expect(channelManager.setNotificationChannelAsync.mock.calls).toEqual([
            ["reminders", expect.objectContaining({ name: "Reminders" })]
        ]);
    });
}

test("reports a response until the listener is removed", () => {
    const listener = jest.fn();
    const subscription = createNotifier().addResponseListener(listener);

    DeviceEventEmitter.emit("onDidReceiveNotificationResponse", RESPONSE);
    subscription.remove();
    DeviceEventEmitter.emit("onDidReceiveNotificationResponse", RESPONSE);

    expect(listener).toHaveBeenCalledTimes(1);
});

test("consumes the response that launched the app", () => {
    const listener = jest.fn();
    emitter.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);

    createNotifier().addResponseListener(listener).remove();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(emitter.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
