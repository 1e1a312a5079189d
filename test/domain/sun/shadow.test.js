import { Refraction } from "astronomy-engine";

import { RADIANS_PER_DEGREE } from "@/domain/sun/angles";
import { calculateShadowRatio } from "@/domain/sun/shadow";

test("a shadow is as long as its object at 45°", () => {
    expect(calculateShadowRatio(45)).toBeCloseTo(1, 2);
});

test("a shadow has no length with the sun at the zenith", () => {
    expect(calculateShadowRatio(90)).toBeCloseTo(0, 4);
});

test("a low sun casts its shadow from the refracted altitude", () => {
    const apparentAltitudeDeg = 1 + Refraction("normal", 1);

    expect(calculateShadowRatio(1)).toBeCloseTo(
        1 / Math.tan(apparentAltitudeDeg * RADIANS_PER_DEGREE),
        3
    );
});

test("a shadow is unbounded just before sunset", () => {
    expect(calculateShadowRatio(-0.8)).toBe(Infinity);
});

test("there is no shadow after sunset", () => {
    expect(calculateShadowRatio(-0.9)).toBeNull();
});
