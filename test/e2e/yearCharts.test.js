import { findVisibleText, openApp } from "./support/journey";

const openChart = async (name) => {
    const page = await openApp({ url: "/year", scenario: "sample" });
    const chart = page.getByRole("slider", { name });

    await chart.scrollIntoViewIfNeeded();
    return { page, chart, box: await chart.boundingBox() };
};

test("shows the month under a tap", async () => {
    const { page, chart, box } = await openChart("Average day length by month");

    await chart.click({ position: { x: (box.width * 5.5) / 12, y: box.height / 2 } });

    expect(await findVisibleText(page, "Monthly averages · June")).toContain("June");
});

test("stops at the last date when a drag leaves the curve", async () => {
    const { page, chart, box } = await openChart("Day length through the year");

    await chart.hover();
    await page.mouse.down();
    await page.mouse.move(box.x + box.width + 30, box.y + box.height / 2, { steps: 30 });
    await page.mouse.up();

    expect(await findVisibleText(page, "Day length · 31 December")).toContain(
        "31 December"
    );
});
