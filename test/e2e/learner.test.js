import { BERLIN } from "../../dev/samplePlaces";
import { clickButton, clickControl, findVisibleText, openApp } from "./support/journey";

/** Chromium requests /favicon.ico on every navigation, unless the page declares an icon. */
const disconnectNetwork = async (page) => {
    await page.evaluate(
        `document.head.insertAdjacentHTML("beforeend", '<link rel="icon" href="data:,">')`
    );
    await page.context().setOffline(true);
};

test("reads a free article offline and follows its link", async () => {
    const page = await openApp({ scenario: "offline", data: { places: [BERLIN] } });
    await disconnectNetwork(page);

    await clickControl(page, "tab", /Learn/);
    await clickButton(page, /^Why indoors is darker/);
    await findVisibleText(page, "5,000 lux");
    await clickControl(page, "link", "See today’s light");

    expect(await findVisibleText(page, "20:03")).toContain("20:03");
});

test("lands in a locked article after buying Plus", async () => {
    const page = await openApp({ url: "/learn" });

    await clickButton(page, /^Lighting an evening/);
    await clickButton(page, "Start 7 free days");
    await clickButton(page, "Continue");

    expect(await findVisibleText(page, /^Outdoors, the day ends/)).toContain(
        "a dusk of its own"
    );
});
