import { clickButton, openApp } from "./support/journey";

const getCenter = async (locator) => {
    const { x, y, width, height } = await locator.boundingBox();

    return [x + width / 2, y + height / 2];
};

test("shows a card first on the Dashboard after a drag to the top", async () => {
    const page = await openApp({ scenario: "sample" });
    const handle = page.getByTestId("handle-season");

    await clickButton(page, "Customize");
    await handle.hover();
    const [x, y] = await getCenter(page.getByTestId("handle-today"));
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 20 });
    await page.mouse.up();
    await page.getByRole("switch").first().and(page.getByLabel("Season")).waitFor();
    await clickButton(page, "Back");

    const cards = page.getByRole("button", { name: /Solar noon|Summer begins/ });
    expect(await cards.first().textContent()).toContain("Summer begins");
});
