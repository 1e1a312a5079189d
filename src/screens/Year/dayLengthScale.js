import { DAY_MIN, HOUR_MIN } from "@/domain/time/units";

export const CURVE_HEIGHT = 148;

const MIDDLE_MIN = DAY_MIN / 2;
const PADDING = 12;

// Keeps the few minutes by which days differ near the equator from filling the chart.
const MIN_HALF_RANGE_MIN = 2 * HOUR_MIN;

const getTickStepHours = (halfRangeMin) => {
    if (halfRangeMin >= 8 * HOUR_MIN) return 6;
    if (halfRangeMin >= 4 * HOUR_MIN) return 4;
    return 2;
};

/** Returns { yCoordinates, ticks } for dayLengthsMin, on an axis centered on 12 h. */
export const projectDayLengths = (dayLengthsMin) => {
    const halfRangeMin = Math.max(
        MIN_HALF_RANGE_MIN,
        ...dayLengthsMin.map((dayLengthMin) => Math.abs(dayLengthMin - MIDDLE_MIN))
    );
    const scale = (CURVE_HEIGHT / 2 - PADDING) / halfRangeMin;
    const getY = (dayLengthMin) => CURVE_HEIGHT / 2 - (dayLengthMin - MIDDLE_MIN) * scale;
    const stepMin = getTickStepHours(halfRangeMin) * HOUR_MIN;
    const stepCount = Math.floor(halfRangeMin / stepMin);

    const ticks = Array.from({ length: 2 * stepCount + 1 }, (_, index) => {
        const tickMin = MIDDLE_MIN + (index - stepCount) * stepMin;

        return { label: `${tickMin / HOUR_MIN} h`, y: getY(tickMin) };
    });

    return { yCoordinates: dayLengthsMin.map(getY), ticks };
};
