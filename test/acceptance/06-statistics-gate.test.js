import { renderApp } from "../support/renderApp";
import { pressControl } from "../support/userActions";

test("opens Upgrade when a free user taps the 90-day statistics", async () => {
    const { getPathname } = await renderApp({ url: "/sleep?view=stats" });

    await pressControl("radio", "90 days, needs Plus");

    expect(getPathname()).toBe("/upgrade");
});
