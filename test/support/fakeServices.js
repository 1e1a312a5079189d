import {
    createFakeBilling,
    createLifetimeEntitlement
} from "../../dev/fakes/fakeBilling";
import { createFakeGeocoder } from "../../dev/fakes/fakeGeocoder";
import { createFakeNotifier } from "./fakeNotifier";

/** Returns every service but the SQLite client and the picker. Confirmations are accepted. */
export const createFakeServices = ({
    isPlus = false,
    deviceTimeZone = "Europe/Berlin"
} = {}) => ({
    geocode: createFakeGeocoder(),
    networkStatus: { isOffline: async () => false },
    getDeviceTimeZone: () => deviceTimeZone,
    isDeviceHour24: () => true,
    notifier: createFakeNotifier(),
    billing: createFakeBilling(
        isPlus ? { entitlement: createLifetimeEntitlement() } : {}
    ),
    files: {
        shareTextFile: jest.fn(async () => {}),
        pickFile: jest.fn(async () => null)
    },
    dialogs: { requestConfirmation: jest.fn(async () => true) },
    haptics: { playTick: jest.fn() },
    openSystemSettings: jest.fn()
});

/** Returns the result of files.pickFile for a file that holds text. */
export const createPickedFile = (name, text) => ({
    name,
    sizeBytes: Buffer.byteLength(text),
    readText: async () => text
});
