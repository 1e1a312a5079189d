import { Body, Equator, Horizon, Observer } from "astronomy-engine";

import { calculateSunCourse } from "@/domain/sun/sunCourse";
import { calculateSunDay } from "@/domain/sun/sunDay";

import { BERLIN, QUITO, SYDNEY, TROMSO } from "../../../dev/samplePlaces";

const calculateReferenceAzimuth = (place, timestamp) => {
    const observer = new Observer(place.lat, place.lng, 0);
    const { ra, dec } = Equator(Body.Sun, new Date(timestamp), observer, true, true);

    return Horizon(new Date(timestamp), observer, ra, dec).azimuth;
};

test.each([BERLIN, QUITO, SYDNEY])(
    "bearings in $name match astronomy-engine",
    (place) => {
        const sunDay = calculateSunDay(place, "2027-06-21");

        expect(calculateSunCourse(place, sunDay)).toMatchObject({
            sunriseAzimuth: expect.closeTo(
                calculateReferenceAzimuth(place, sunDay.sunrise),
                2
            ),
            sunsetAzimuth: expect.closeTo(
                calculateReferenceAzimuth(place, sunDay.sunset),
                2
            )
        });
    }
);

test("a day without a sunset has only a sunrise bearing", () => {
    const sunDay = calculateSunDay(TROMSO, "2027-05-18");

    expect(calculateSunCourse(TROMSO, sunDay)).toMatchObject({
        sunriseAzimuth: expect.any(Number),
        sunsetAzimuth: null
    });
});

test("polar night has no positions", () => {
    const sunDay = calculateSunDay(TROMSO, "2027-12-21");

    expect(calculateSunCourse(TROMSO, sunDay).positions).toEqual([]);
});
