import { createNight, createSampleNights } from "../../../dev/sampleData";
import { BERLIN, NEW_YORK, TROMSO } from "../../../dev/samplePlaces";

const TODAY = "2027-04-14";

const createNights = (options) =>
    createSampleNights({ lastDate: TODAY, nightCount: 90, ...options });

const NIGHT_SHIFT_NIGHTS = createNights({ bedtime: "07:10", wakeTime: "14:30" });

const IRREGULAR_NIGHTS = [
    ...createNights({ nightCount: 12 }).filter((_, index) => ![2, 4, 9].includes(index)),
    createNight({ date: "2027-04-11", bedtime: "14:00", wakeTime: "15:30" }),
    createNight({ date: "2027-04-10", wakeTime: "08:10" }),
    ...createNights({
        lastDate: "2027-04-02",
        nightCount: 6,
        timeZone: NEW_YORK.timeZone
    }),
    ...createNights({ lastDate: "2027-03-27", nightCount: 3, timeZone: "Asia/Tokyo" }),
    ...createNights({ lastDate: "2027-03-21", nightCount: 50 })
];

const DRIFTING_NIGHTS = [
    ...createNights({ nightCount: 7, bedtime: "00:10", wakeTime: "07:55" }),
    ...createNights({ lastDate: "2027-04-07", nightCount: 7 })
];

const LONG_NAME_PLACE = {
    ...BERLIN,
    name: "Llanfairpwllgwyngyllgogerychwyrndrobwllllantysiliogogogoch 2"
};

const scrollTo = (page, text) =>
    page.getByText(text).evaluate((element) => element.parentElement.scrollIntoView());

const createCase = (name, data, options) => ({
    name: `stats-${name}`,
    scenario: "sample",
    url: "/sleep?view=stats",
    data,
    ...options
});

const createPeriodCase = (name, dayCount, data, options) =>
    createCase(name, data, {
        scenario: "plus",
        prepare: async (page) => {
            await page.getByRole("radio", { name: `${dayCount} days` }).click();
            await scrollTo(page, /^Your nights/);
            if (dayCount > 7)
                await page
                    .getByRole("img", { name: /^Sleep timeline/ })
                    .click({ position: { x: 50, y: 40 } });
        },
        ...options
    });

export default [
    createCase("week"),
    createCase(
        "details",
        {},
        { prepare: (page) => scrollTo(page, "Weekdays and weekends") }
    ),
    createCase("empty", { nights: [] }),
    createCase("drift", { nights: DRIFTING_NIGHTS }),
    createPeriodCase("month", 30),
    createPeriodCase("quarter", 90),
    createPeriodCase("night-shift-week", 7, { nights: NIGHT_SHIFT_NIGHTS }),
    createPeriodCase("night-shift-quarter", 90, { nights: NIGHT_SHIFT_NIGHTS }),
    createPeriodCase("gaps-week", 7, { nights: IRREGULAR_NIGHTS }),
    createPeriodCase("travel-month", 30, {
        nights: IRREGULAR_NIGHTS,
        places: [BERLIN, NEW_YORK]
    }),
    createPeriodCase("long-name", 30, { places: [LONG_NAME_PLACE] }),
    createPeriodCase("no-place", 30, { places: [] }),
    createPeriodCase("arctic-quarter", 90, { places: [TROMSO] })
];
