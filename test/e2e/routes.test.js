import { readdirSync } from "node:fs";

import { openApp } from "./support/journey";

const ERROR_SCREEN_TITLE = "Something went wrong";

const toUrl = (routeFile) =>
    `/${routeFile}`
        .replace(/\\/g, "/")
        .replace(/\.js$/, "")
        .replace("/(tabs)", "")
        .replace(/index$/, "")
        .replace("[id]", "short-days")
        .replace("+not-found", "unknown");

const URLS = readdirSync("app", { recursive: true })
    .filter((fileName) => fileName.endsWith(".js") && !fileName.endsWith("_layout.js"))
    .map(toUrl);

describe.each([
    ["a first run on a phone", {}],
    ["Plus with sample data on a tablet", { scenario: "plus", device: "tablet" }]
])("%s", (_, options) => {
    test.each(URLS)("renders %s", async (url) => {
        const page = await openApp({ url, ...options });

        expect(await page.getByText(ERROR_SCREEN_TITLE).count()).toBe(0);
        expect(await page.getByText("Page not found").count()).toBe(
            url === "/unknown" ? 1 : 0
        );
    });
});
