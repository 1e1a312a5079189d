import {
    clickButton,
    confirmPickerValue,
    findVisibleText,
    openApp
} from "./support/journey";

const findSliderText = (page, pattern) =>
    page
        .getByRole("slider", { name: "Time of day" })
        .and(page.locator(`[aria-valuetext*="${pattern}"]`))
        .getAttribute("aria-valuetext");

/** Drags the mouse across locator between two fractions of its width. */
const dragAcross = async (page, locator, startFraction, endFraction) => {
    // The sun's path is drawn once the screen is measured, which also enables the gestures.
    await page.locator("svg path").first().waitFor({ state: "attached" });
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();

    await page.mouse.move(x + startFraction * width, y + height / 2);
    await page.mouse.down();
    await page.mouse.move(x + endFraction * width, y + height / 2, { steps: 12 });
    await page.mouse.up();
};

test("a photographer picks a date and drags the sun into its golden hour", async () => {
    const page = await openApp({ url: "/sun", scenario: "plus" });

    await clickButton(page, /choose a date/);
    await confirmPickerValue(page, "2027-06-21");
    await page.getByRole("dialog").waitFor({ state: "detached" });
    expect(await findVisibleText(page, /^20:37/)).toBe("20:37–22:03");

    await dragAcross(
        page,
        page.getByRole("img", { name: /sun’s path/ }),
        0.5,
        21.25 / 24
    );

    expect(await findSliderText(page, "Golden hour")).toMatch(/^21:1\d/);
});

test("Now returns from a drag of the scrubber", async () => {
    const page = await openApp({ url: "/sun", scenario: "sample" });
    await dragAcross(page, page.getByRole("slider"), 0.5, 0);
    expect(await findSliderText(page, "00:00")).toMatch(/Night/);

    await clickButton(page, "Now");

    expect(await findSliderText(page, "11:2")).toMatch(/Day/);
});

test("Play runs to the end of the day", async () => {
    const page = await openApp({ url: "/sun", scenario: "sample" });

    await clickButton(page, "Play the day");

    expect(await findSliderText(page, "23:59")).toMatch(/Night/);
});
