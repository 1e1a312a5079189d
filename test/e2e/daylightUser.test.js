import {
    clickButton,
    clickControl,
    confirmPickerValue,
    findVisibleText,
    openApp
} from "./support/journey";

// astronomy-engine gives 07:02:17 and 20:12:07 for Lisbon on this date.
const LISBON_MORNING = { now: "2027-04-14T10:20:00+01:00", timeZone: "Europe/Lisbon" };
const LISBON_SUNRISE = "07:02";
const LISBON_SUNSET = "20:12";

const addLisbon = async (page) => {
    await clickButton(page, "Add a place");
    await page.getByRole("textbox", { name: "Search for a city" }).fill("Lisbon");
    await clickButton(page, /^Lisbon, Portugal/);
    await page.getByRole("button", { name: "Lisbon, change place" }).waitFor();
};

const logNight = async (page, bedtime, wakeTime) => {
    await clickControl(page, "tab", "Sleep");
    await clickButton(page, "Add a night");
    await clickButton(page, /^Bedtime, not set/);
    await confirmPickerValue(page, bedtime);
    await clickButton(page, /^Wake time, not set/);
    await confirmPickerValue(page, wakeTime);
    await clickButton(page, "Save night");
    await page.getByRole("button", { name: "Save night" }).waitFor({ state: "hidden" });
};

test("shows the sun times of a city that a new user searches for", async () => {
    const page = await openApp(LISBON_MORNING);

    await addLisbon(page);

    expect(await findVisibleText(page, LISBON_SUNRISE)).toBe(LISBON_SUNRISE);
    expect(await findVisibleText(page, LISBON_SUNSET)).toBe(LISBON_SUNSET);
});

test("keeps the place and a logged night after a reload", async () => {
    const page = await openApp(LISBON_MORNING);
    await addLisbon(page);
    await logNight(page, "23:30", "07:00");

    await page.reload();
    await clickControl(page, "tab", "Dashboard");

    expect(await findVisibleText(page, "Lisbon")).toBe("Lisbon");
    expect(await findVisibleText(page, "7 h 30 min")).toBe("7 h 30 min");
});

test("opens the year's light for the chosen city", async () => {
    const page = await openApp(LISBON_MORNING);
    await addLisbon(page);

    await clickButton(page, /Longest day/);

    expect(await findVisibleText(page, "The year in light")).toBe("The year in light");
    expect(await findVisibleText(page, "Lisbon")).toBe("Lisbon");
});

test("saves a place from the coordinate form while offline", async () => {
    const page = await openApp({ ...LISBON_MORNING, scenario: "offline" });
    await clickButton(page, "Add a place");
    await page.getByRole("textbox", { name: "Search for a city" }).fill("Lisbon");
    await findVisibleText(page, "Search needs a connection");

    await clickButton(page, "Enter coordinates");
    await clickButton(page, /^Lisbon, Portugal/);
    await clickButton(page, "Save place");

    expect(await findVisibleText(page, "Sunset in")).toBe("Sunset in");
});
