import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { createNight } from "../../../dev/sampleData";
import { finishTransition, purchasePlus } from "../../support/purchasePlus";
import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const EXPORT_BUTTON_NAME = /^Export CSV/;
const NIGHT = createNight({ date: "2027-01-12", bedtime: "23:30", wakeTime: "07:00" });

const renderSettings = (options) =>
    renderApp({ url: "/settings", isPlus: true, data: { nights: [NIGHT] }, ...options });

test("opens Upgrade and shares nothing for a free user", async () => {
    const { services, getPathname } = await renderSettings({ isPlus: false });

    await pressButton(EXPORT_BUTTON_NAME);

    expect(getPathname()).toBe("/upgrade");
    expect(services.files.shareTextFile).not.toHaveBeenCalled();
});

test("shares the log once after the purchase that it led to", async () => {
    const { services } = await renderSettings({ isPlus: false });
    await pressButton(EXPORT_BUTTON_NAME);

    await purchasePlus();
    await finishTransition();

    expect(services.files.shareTextFile).toHaveBeenCalledTimes(1);
});

test("delays the share sheet while Upgrade is closing, on iOS only", async () => {
    const { services } = await renderSettings({ isPlus: false });
    await pressButton(EXPORT_BUTTON_NAME);
    await pressButton("Start 7 free days");

    await pressButton("Continue");

    expect(services.files.shareTextFile).toHaveBeenCalledTimes(
        Platform.select({ ios: 0, android: 1 })
    );
});

test("shares the log for a Plus user", async () => {
    const { services } = await renderSettings();

    await pressButton(EXPORT_BUTTON_NAME);

    expect(services.files.shareTextFile).toHaveBeenCalledWith({
        name: "sunwake-nights-2027-04-14.csv",
        mimeType: "text/csv",
        text: expect.stringContaining("2027-01-12,2027-01-11T23:30:00+01:00")
    });
});

test("reports the number of exported nights", async () => {
    await renderSettings();

    await pressButton(EXPORT_BUTTON_NAME);

    expect(screen.getByText("CSV file created with 1 night.")).toBeOnTheScreen();
});

test("is busy while the share sheet is open", async () => {
    const { services } = await renderSettings();
    services.files.shareTextFile.mockReturnValueOnce(new Promise(() => {}));

    await pressButton(EXPORT_BUTTON_NAME);

    expect(screen.getByRole("button", { name: EXPORT_BUTTON_NAME })).toBeBusy();
});

test("shares nothing for an empty log", async () => {
    const { services } = await renderSettings({ data: {} });

    await pressButton(EXPORT_BUTTON_NAME);

    expect(screen.getByText(/nothing to export yet/)).toBeOnTheScreen();
    expect(services.files.shareTextFile).not.toHaveBeenCalled();
});

test("reports a failure to share", async () => {
    const { services } = await renderSettings();
    services.files.shareTextFile.mockRejectedValueOnce(new Error("The disk is full"));

    await pressButton(EXPORT_BUTTON_NAME);

    expect(screen.getByText(/could not be shared/)).toBeOnTheScreen();
});
