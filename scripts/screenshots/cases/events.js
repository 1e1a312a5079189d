import { BERLIN, LONGYEARBYEN, QUITO, SYDNEY } from "../../../dev/samplePlaces";

const ENABLED = { enabled: true, leadMin: 30 };
const ALL_DAILY_REMINDERS = {
    sunrise: ENABLED,
    goldenHour: ENABLED,
    sunset: ENABLED,
    bedtime: ENABLED
};
const SOLSTICE_REMINDER = {
    eventKey: "juneSolstice:2027-06-21",
    leadDays: 1,
    notificationId: null,
    enabled: true
};

const PLACE_VARIANTS = {
    berlin: { scenario: "sample" },
    longyearbyen: {
        now: "2027-12-15T12:10:00+01:00",
        colorScheme: "dark",
        data: { places: [LONGYEARBYEN] }
    },
    quito: { now: "2027-09-10T09:40:00-05:00", data: { places: [QUITO] } },
    sydney: { now: "2027-06-10T12:15:00+10:00", data: { places: [SYDNEY] } },
    "long-name": {
        data: {
            places: [
                {
                    ...BERLIN,
                    name: "The lighthouse keeper's cottage at the end of the long jetty",
                    timeZone: "America/North_Dakota/New_Salem",
                    lng: -101.4
                }
            ]
        }
    },
    "no-place": {}
};

const scrollToText = (text) => (page) =>
    page
        .getByText(text)
        .last()
        .evaluate((element) => element.scrollIntoView());

const placeCases = ["seasons", "clock-change", "events"].flatMap((route) =>
    Object.entries(PLACE_VARIANTS).map(([variantName, options]) => ({
        name: `${route}-${variantName}`,
        url: `/${route}`,
        ...options
    }))
);

export default [
    ...placeCases,
    {
        name: "seasons-meteorological",
        url: "/seasons",
        scenario: "sample",
        data: { settings: { seasonMode: "meteorological" } }
    },
    {
        name: "clock-change-tomorrow",
        url: "/clock-change",
        scenario: "sample",
        now: "2027-03-27T12:00:00+01:00"
    },
    {
        name: "events-list",
        url: "/events",
        scenario: "sample",
        now: "2027-06-18T12:00:00+02:00",
        data: { reminders: [SOLSTICE_REMINDER] },
        prepare: scrollToText("Coming up in 2027")
    },
    {
        name: "events-daily",
        url: "/events",
        scenario: "plus",
        data: { settings: { dailyReminders: ALL_DAILY_REMINDERS } },
        prepare: scrollToText("Daily reminders")
    },
    {
        name: "events-daily-polar-day",
        url: "/events",
        now: "2027-06-10T12:00:00+02:00",
        data: {
            places: [LONGYEARBYEN],
            settings: { dailyReminders: ALL_DAILY_REMINDERS }
        },
        prepare: scrollToText("Daily reminders")
    },
    {
        name: "events-denied",
        url: "/events",
        scenario: "notificationsDenied",
        prepare: (page) => page.getByRole("switch", { name: /Summer solstice/ }).click()
    },
    {
        name: "events-revoked",
        url: "/events",
        scenario: "notificationsDenied",
        data: { reminders: [SOLSTICE_REMINDER] }
    },
    { name: "events-cards", scenario: "sample", prepare: scrollToText("Upcoming") },
    {
        name: "events-cards-quito",
        ...PLACE_VARIANTS.quito,
        prepare: scrollToText("Upcoming")
    }
];
