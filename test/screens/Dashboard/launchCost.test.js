import { calculateSunYear } from "@/domain/sun/sunDay";

import { BERLIN } from "../../../dev/samplePlaces";
import { renderApp } from "../../support/renderApp";

/** Counts the altitude crossings that runTask solves; each one calls Math.acos once. */
const countCrossings = async (runTask) => {
    const acosSpy = jest.spyOn(Math, "acos");

    await runTask();
    const crossingCount = acosSpy.mock.calls.length;
    acosSpy.mockRestore();

    return crossingCount;
};

test("launch solves fewer crossings than two months have", async () => {
    const yearCount = await countCrossings(() => calculateSunYear(BERLIN, 2027));

    const launchCount = await countCrossings(() =>
        renderApp({ data: { places: [BERLIN] } })
    );

    expect(launchCount).toBeLessThan(yearCount / 6);
});
