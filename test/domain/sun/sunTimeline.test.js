import { calculatePhaseSegments } from "@/domain/sun/phaseSegments";
import { calculateSunSample, listHorizonCrossings } from "@/domain/sun/sunTimeline";
import { toClockTime, toMinuteOfDay } from "@/domain/time/clockTime";
import { getDayBounds } from "@/domain/time/localTime";
import { DAY_MIN, MINUTE_MS } from "@/domain/time/units";

import { BERLIN, LONGYEARBYEN, REYKJAVIK } from "../../../dev/samplePlaces";

const createSunPath = (place, date) => {
    const { start, end } = getDayBounds(date, place.timeZone);

    return { start, end, segments: calculatePhaseSegments(place, start, end) };
};

const listCrossingTimes = (place, date) =>
    listHorizonCrossings(createSunPath(place, date)).map((progress) =>
        toClockTime(progress * DAY_MIN)
    );

test("the horizon crossings are sunrise and sunset", () => {
    expect(listCrossingTimes(BERLIN, "2027-06-21")).toEqual(["04:43", "21:33"]);
});

test("the previous date's sunset after midnight is a horizon crossing", () => {
    expect(listCrossingTimes(REYKJAVIK, "2027-06-22")).toEqual(["00:04", "02:55"]);
});

test("polar day has no horizon crossing", () => {
    expect(listCrossingTimes(LONGYEARBYEN, "2027-06-21")).toEqual([]);
});

test.each([
    ["19:16", "day"],
    ["19:17", "golden"],
    ["20:02", "golden"],
    ["20:03", "goldenSunDown"]
])("the phase at %s agrees with the rounded event times", (clockTime, phase) => {
    const sunPath = createSunPath(BERLIN, "2027-04-14");

    expect(calculateSunSample(BERLIN, sunPath, toMinuteOfDay(clockTime)).phase).toBe(
        phase
    );
});

test("a minute index beyond a 23-hour day selects its last minute", () => {
    const sunPath = createSunPath(BERLIN, "2027-03-28");

    expect(calculateSunSample(BERLIN, sunPath, DAY_MIN).timestamp).toBe(
        sunPath.end - MINUTE_MS
    );
});
