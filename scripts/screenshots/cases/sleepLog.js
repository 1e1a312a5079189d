import { createNight, createSampleNights } from "../../../dev/sampleData";
import { BERLIN, NEW_YORK, TROMSO } from "../../../dev/samplePlaces";

const TODAY = "2027-04-14";
const UNTIL_YESTERDAY = createSampleNights({ lastDate: "2027-04-13", nightCount: 60 });
const NIGHT_SHIFTS = createSampleNights({
    lastDate: "2027-04-13",
    nightCount: 30,
    bedtime: "08:15",
    wakeTime: "15:30"
});
const MIXED_NIGHTS = [
    createNight({ date: "2027-04-01", bedtime: "14:00", wakeTime: "15:10" }),
    createNight({ date: "2027-04-01", bedtime: "00:40", wakeTime: "06:10", quality: 2 }),
    createNight({ date: "2027-03-31", note: "Night train, no idea when I fell asleep." }),
    createNight({ date: "2027-03-30", wakeTime: "07:20", quality: 3 }),
    createNight({ date: "2027-03-28", bedtime: "23:30", wakeTime: "07:00", quality: 4 }),
    ...[NEW_YORK.timeZone, "Asia/Tokyo"].map((timeZone, index) =>
        createNight({
            date: `2027-03-2${6 - index}`,
            bedtime: "22:45",
            wakeTime: "06:30",
            timeZone
        })
    )
];

const createLogCase = (name, nights, options) => ({
    name: `sleep-log-${name}`,
    url: "/sleep",
    data: { places: [BERLIN], nights },
    ...options
});

const createEditorCase = (name, query, options) => ({
    name: `night-editor-${name}`,
    url: `/night?${query}`,
    data: { places: [BERLIN], nights: UNTIL_YESTERDAY },
    ...options
});

const createCardCase = (name, nights) => ({
    name: `last-night-${name}`,
    prepare: (page) =>
        page
            .getByText("Last night")
            .evaluate((title) => title.scrollIntoView({ block: "center" })),
    data: { places: [BERLIN], nights }
});

const dragFirstRow = async (page) => {
    const box = await page.getByRole("button", { name: /13 April/ }).boundingBox();

    await page.mouse.move(box.x + box.width - 40, box.y + 30);
    await page.mouse.down();
    await page.mouse.move(box.x + box.width - 190, box.y + 30, { steps: 8 });
};

export default [
    createLogCase("usual-times", UNTIL_YESTERDAY),
    createLogCase("empty", []),
    createLogCase("night-shift", NIGHT_SHIFTS, { now: `${TODAY}T15:50:00+02:00` }),
    createLogCase("mixed", [], {
        data: { places: [BERLIN, NEW_YORK], nights: MIXED_NIGHTS }
    }),
    createLogCase("no-place", [], { data: { nights: UNTIL_YESTERDAY } }),
    createLogCase("far-north", [], {
        data: { places: [TROMSO], nights: UNTIL_YESTERDAY }
    }),
    createLogCase("long-name", [], {
        data: {
            places: [
                {
                    ...BERLIN,
                    name: "Sankt Johann im Pongau an der Salzach, Salzburger Land, Nord"
                }
            ],
            nights: UNTIL_YESTERDAY
        }
    }),
    createLogCase("swipe", UNTIL_YESTERDAY, { prepare: dragFirstRow }),
    createLogCase("undo", UNTIL_YESTERDAY, {
        prepare: async (page) => {
            await dragFirstRow(page);
            await page.mouse.up();
        }
    }),
    createLogCase("tablet", UNTIL_YESTERDAY, { device: "tablet" }),

    createEditorCase("stored", `id=${UNTIL_YESTERDAY[0].id}`, {
        now: "2027-04-14T23:00:00+02:00"
    }),
    createEditorCase("details", `id=${UNTIL_YESTERDAY[3].id}`, {
        prepare: (page) =>
            page.getByRole("button", { name: "Delete night" }).scrollIntoViewIfNeeded()
    }),
    createEditorCase("new", `date=${TODAY}`),
    createEditorCase("adjust", "bedtime=23:30&wakeTime=07:00"),
    createEditorCase("bedtime-only", "bedtime=23:30"),
    createEditorCase("night-shift", "bedtime=08:15&wakeTime=15:30"),
    createEditorCase("long", "bedtime=11:30&wakeTime=07:00"),
    createEditorCase("invalid", "bedtime=06:30&wakeTime=07:00"),
    createEditorCase("clock-change", "date=2027-03-28&bedtime=23:30&wakeTime=07:00"),
    createEditorCase("no-place", "bedtime=23:30&wakeTime=07:00", { data: {} }),
    createEditorCase("missing", "id=unknown"),
    createEditorCase("tablet", `id=${UNTIL_YESTERDAY[3].id}`, { device: "tablet" }),

    createCardCase("suggestion", UNTIL_YESTERDAY),
    createCardCase("empty", []),
    createCardCase("bedtime-only", [createNight({ date: TODAY, bedtime: "23:30" })])
];
