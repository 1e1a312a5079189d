import { calculateLightBand } from "@/domain/sun/lightBands";
import { formatMissingSunEvent } from "@/utils/formatSun";
import { formatDayOffset, formatTime } from "@/utils/formatTime";

// `phase` selects the row's color.
const BANDS = [
    { name: "golden", title: "Golden hour", phase: "golden" },
    { name: "blue", title: "Blue hour", phase: "blue" },
    { name: "civil", title: "Civil", phase: "goldenSunDown", isTwilight: true },
    { name: "nautical", title: "Nautical", phase: "nautical", isTwilight: true },
    {
        name: "astronomical",
        title: "Astronomical",
        phase: "astronomical",
        isTwilight: true
    }
];

const NO_DARKNESS_NOTE = "Sun stays up · no full darkness";

const getFullTitle = ({ title, isTwilight }) =>
    isTwilight ? `${title} twilight` : title;

const describeTime = (timestamp, { date, timeZone, hour24 }, prefix = "") => ({
    text: prefix + formatTime(timestamp, timeZone, hour24),
    dayOffset: formatDayOffset(timestamp, date, timeZone)
});

/** Joins two formatted times, and writes a shared "AM" or "PM" once. */
const joinTimes = (startText, endText) => {
    const [startDigits, startPeriod] = startText.split(" ");
    const [, endPeriod] = endText.split(" ");

    return `${startPeriod === endPeriod ? startDigits : startText}–${endText}`;
};

const joinDayOffsets = (startOffset, endOffset) => {
    if (startOffset === endOffset) return startOffset;

    return [startOffset && `starts ${startOffset}`, endOffset && `ends ${endOffset}`]
        .filter(Boolean)
        .join(", ");
};

const describeInterval = (interval, context) => {
    if (!interval) return { text: "Sun stays up", isMissing: true };
    if (interval.start === null && interval.end === null) return { text: "All day" };
    if (interval.start === null) return describeTime(interval.end, context, "until ");
    if (interval.end === null) return describeTime(interval.start, context, "from ");

    const start = describeTime(interval.start, context);
    const end = describeTime(interval.end, context);

    return {
        text: joinTimes(start.text, end.text),
        dayOffset: joinDayOffsets(start.dayOffset, end.dayOffset)
    };
};

/** Explains an interval that lasts through solar midnight; returns null without one. */
const describeOpenEnds = (band, morning, evening) => {
    const isMorningOpen = morning?.start === null;
    const isEveningOpen = evening?.end === null;

    if (!isMorningOpen && !isEveningOpen) return null;

    // For a lighter band, the next row names the altitude that the sun does not reach.
    if (band.name !== "astronomical") return "Lasts through the night";
    if (isMorningOpen && isEveningOpen) return NO_DARKNESS_NOTE;

    return `${NO_DARKNESS_NOTE} ${isMorningOpen ? "before dawn" : "after dusk"}`;
};

const describeAbsence = (band, type) => {
    const subject = getFullTitle(band).toLowerCase();

    if (type === "staysBelow") return `Sun stays down · no ${subject}`;
    return band.name === "astronomical"
        ? NO_DARKNESS_NOTE
        : `Sun stays up · no ${subject}`;
};

const describeBand = (band, sunDay, context) => {
    const { type, interval, morning, evening } = calculateLightBand(sunDay, band.name);
    const label = getFullTitle(band);

    const describeHalves = (firstHalf, secondHalf) => [
        { label: `${label}, morning`, ...describeInterval(firstHalf, context) },
        { label: `${label}, evening`, ...describeInterval(secondHalf, context) }
    ];

    if (type === "twice") {
        return {
            cells: describeHalves(morning, evening),
            note: describeOpenEnds(band, morning, evening)
        };
    }
    if (type !== "throughNoon") {
        return { cells: [{ label, text: describeAbsence(band, type), isMissing: true }] };
    }
    if (interval.start === null || interval.end === null) {
        return { cells: [{ label, ...describeInterval(interval, context) }] };
    }
    return {
        cells: describeHalves({ ...interval, end: null }, { ...interval, start: null }),
        note: "Lasts through midday"
    };
};

/**
 * Returns the table's rows, each { title, phase, cells, note? }. A row has a morning and an
 * evening cell, or one for both. A cell is { label, text, dayOffset?, isMissing? }.
 * context is { date, timeZone, hour24 }.
 */
export const describeEventRows = (sunDay, context) => {
    const describeEvent = (label, timestamp) =>
        timestamp === null
            ? { label, text: formatMissingSunEvent(sunDay), isMissing: true }
            : { label, ...describeTime(timestamp, context) };

    return [
        {
            title: "Sunrise, sunset",
            phase: "day",
            cells: [
                describeEvent("Sunrise", sunDay.sunrise),
                describeEvent("Sunset", sunDay.sunset)
            ]
        },
        ...BANDS.map((band) => ({
            title: band.title,
            phase: band.phase,
            ...describeBand(band, sunDay, context)
        }))
    ];
};
