import { calculateSunDay } from "@/domain/sun/sunDay";
import { calculateYearOverview } from "@/domain/year/yearOverview";
import { describeMonthSunTimes, describeSunTimes } from "@/screens/Year/describeYear";

import { BERLIN, LONGYEARBYEN, REYKJAVIK, TROMSO } from "../../../dev/samplePlaces";

test.each([
    ["an ordinary day", BERLIN, "2027-06-21", /^04:43 – 21:33$/],
    ["a sunset after midnight", REYKJAVIK, "2027-06-21", /^02:55 – 00:04 \+1 day$/],
    ["a sunrise without a sunset", TROMSO, "2027-05-18", /^Up from \d\d:\d\d$/],
    ["polar day", LONGYEARBYEN, "2027-06-21", /^Sun stays up$/],
    ["polar night", LONGYEARBYEN, "2027-12-21", /^Sun stays down$/]
])("describes the sun times of %s", (_, place, date, expectedPattern) => {
    const sunDay = calculateSunDay(place, date);

    expect(describeSunTimes(sunDay, date, place.timeZone, true)).toMatch(expectedPattern);
});

test.each([
    [5, "Sun stays up 30 days"],
    [11, "Sun stays down 31 days"]
])("counts the polar dates of month index %i", (monthIndex, expectedText) => {
    const { monthAverages } = calculateYearOverview(LONGYEARBYEN, 2027);

    expect(describeMonthSunTimes(monthAverages[monthIndex], true)).toBe(expectedText);
});
