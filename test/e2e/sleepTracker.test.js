import { createNight, createSampleNights } from "../../dev/sampleData";
import { BERLIN } from "../../dev/samplePlaces";
import {
    clickButton,
    confirmPickerValue,
    findVisibleText,
    openApp
} from "./support/journey";

const NIGHT = createNight({ date: "2027-04-13", bedtime: "23:30", wakeTime: "07:00" });
const ROW_NAME = /^Tuesday 13 April/;

const openLog = (nights) =>
    openApp({ url: "/sleep", data: { places: [BERLIN], nights } });

const getCenter = async (locator) => {
    // hover() waits for the element to be visible and at rest.
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();

    return { x: x + width / 2, y: y + height / 2 };
};

const dragHorizontally = async (page, { x, y }, distance) => {
    await page.mouse.move(x, y);
    await page.mouse.down();
    await page.mouse.move(x + distance, y, { steps: 20 });
    await page.mouse.up();
};

test("logs a night that is still there after a reload", async () => {
    const page = await openLog([]);

    await clickButton(page, "Add a night");
    await clickButton(page, /^Bedtime/);
    await confirmPickerValue(page, "23:30");
    await clickButton(page, /^Wake time/);
    await confirmPickerValue(page, "07:00");
    await clickButton(page, "Save night");
    await findVisibleText(page, "23:30 – 07:00");
    await page.reload();

    expect(await findVisibleText(page, /^7\sh/)).toBe("7 h 30 min");
});

test("deletes a night with a swipe and restores it with Undo", async () => {
    const page = await openLog([NIGHT]);
    const row = page.getByRole("button", { name: ROW_NAME });

    await dragHorizontally(page, await getCenter(row), -160);
    await findVisibleText(page, "No nights yet");
    await clickButton(page, "Undo");

    expect(await row.getAttribute("aria-label")).toContain("23:30 – 07:00");
});

test("changes both times by dragging the ends of the bar", async () => {
    const page = await openLog([NIGHT]);

    await clickButton(page, ROW_NAME);
    const bedtime = await getCenter(page.getByRole("slider", { name: "Bedtime" }));
    const wakeTime = await getCenter(page.getByRole("slider", { name: "Wake time" }));
    const hourWidth = (wakeTime.x - bedtime.x) / 7.5;

    await dragHorizontally(page, bedtime, -hourWidth);
    await dragHorizontally(page, wakeTime, 2 * hourWidth);
    await clickButton(page, "Save night");

    // The gesture starts a few points after the press, so each end falls slightly short.
    expect(await findVisibleText(page, /^22:\d\d – /)).toMatch(
        /^22:[345][05] – 0[89]:\d[05]$/
    );
});

test("picks a night from 90 days by holding and sliding, and opens it", async () => {
    const page = await openApp({
        url: "/sleep?view=stats",
        scenario: "plus",
        data: { nights: createSampleNights({ lastDate: "2027-04-14", nightCount: 90 }) }
    });
    await page.getByRole("radio", { name: "90 days" }).click();
    const { x, y } = await getCenter(page.getByRole("img", { name: /^Sleep timeline/ }));

    // Rows are 4 points high: the center starts row 45, and 10 points down is inside row 47.
    await page.mouse.down();
    await findVisibleText(page, /^(Mon 1 Mar|Sun 28 Feb)$/);
    await page.mouse.move(x, y + 10, { steps: 5 });
    await page.mouse.up();
    await clickButton(page, "Edit night");

    expect(await findVisibleText(page, /^Night to/)).toBe("Night to Fri 26 February");
});
