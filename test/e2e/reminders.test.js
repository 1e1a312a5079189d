import { clickButton, clickControl, findVisibleText, openApp } from "./support/journey";

test("keeps an event reminder and its lead time after a reload", async () => {
    const page = await openApp({ scenario: "sample" });

    await clickButton(page, /Upcoming/);
    await clickControl(page, "switch", /Summer solstice/);
    await clickControl(page, "radio", "7 days before");
    await findVisibleText(page, /^Reminder on Monday/);
    await page.reload();

    expect(await findVisibleText(page, /^Reminder on/)).toBe(
        "Reminder on Monday 14 June at 09:00"
    );
});

test("explains a denied permission and leaves the bell off", async () => {
    const page = await openApp({ scenario: "notificationsDenied", url: "/seasons" });

    await clickControl(page, "switch", /Summer solstice/);
    await findVisibleText(page, "Notifications are off");
    await clickButton(page, "Not now");

    expect(await page.getByRole("switch", { name: /Summer solstice/ }).isChecked()).toBe(
        false
    );
});
