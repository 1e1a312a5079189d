import { calculateSolsticeDates } from "@/domain/seasons/seasonEvents";

import { BERLIN, MELBOURNE, NEW_YORK } from "../../../dev/samplePlaces";

test("puts the summer solstice in June in the northern hemisphere", () => {
    expect(calculateSolsticeDates(BERLIN, 2027)).toEqual({
        summerSolstice: "2027-06-21",
        winterSolstice: "2027-12-22"
    });
});

test("puts the winter solstice in June in the southern hemisphere", () => {
    expect(calculateSolsticeDates(MELBOURNE, 2027).winterSolstice).toBe("2027-06-22");
});

test("uses the date in the place's zone", () => {
    expect(calculateSolsticeDates(NEW_YORK, 2027).winterSolstice).toBe("2027-12-21");
});
