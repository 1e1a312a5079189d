import { execFileSync } from "node:child_process";

let iosResults;
let manifest;

beforeAll(() => {
    const output = execFileSync(
        process.execPath,
        [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
        {
            env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" }
        }
    );
    const { ios, android } = JSON.parse(output)._internal.modResults;

    iosResults = ios;
    manifest = android.manifest.manifest;
});

test("requests no location, storage or overlay permission on Android", () => {
    const permissions = manifest["uses-permission"]
        .filter((permission) => permission.$["tools:node"] !== "remove")
        .map((permission) => permission.$["android:name"]);

    expect(permissions.sort()).toEqual([
        "android.permission.INTERNET",
        "android.permission.VIBRATE"
    ]);
});

test("excludes the app's data from Android backups", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
});

test("has no push entitlement on iOS", () => {
    expect(iosResults.entitlements).toEqual({});
});

test("has no permission prompt text on iOS", () => {
    expect(
        Object.keys(iosResults.infoPlist).filter((key) =>
            key.endsWith("UsageDescription")
        )
    ).toEqual([]);
});
