import { LONGYEARBYEN, QUITO, REYKJAVIK, SYDNEY } from "../../../dev/samplePlaces";

export default [
    { name: "dashboard-day", scenario: "sample" },
    {
        name: "dashboard-golden-hour",
        scenario: "plus",
        now: "2027-04-14T19:24:00+02:00",
        data: { settings: { theme: "dusk" } }
    },
    { name: "dashboard-night", scenario: "sample", now: "2027-04-14T22:31:00+02:00" },
    {
        name: "dashboard-polar-day",
        scenario: "sample",
        now: "2027-06-21T23:10:00+02:00",
        data: { places: [LONGYEARBYEN] }
    },
    {
        name: "dashboard-polar-night",
        scenario: "sample",
        now: "2027-12-15T12:10:00+01:00",
        colorScheme: "dark",
        data: { places: [LONGYEARBYEN] }
    },
    {
        name: "dashboard-reykjavik",
        scenario: "sample",
        now: "2027-06-21T23:10:00Z",
        data: { places: [REYKJAVIK] }
    },
    {
        name: "dashboard-quito",
        scenario: "sample",
        now: "2027-04-14T07:00:00-05:00",
        data: { places: [QUITO] }
    },
    {
        name: "dashboard-sydney",
        scenario: "sample",
        now: "2027-06-10T17:15:00+10:00",
        data: { places: [SYDNEY] }
    },
    { name: "dashboard-tablet", scenario: "sample", device: "tablet" }
];
