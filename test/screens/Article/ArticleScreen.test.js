import { screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { ARTICLES } from "@/domain/library/articles";

import { purchasePlus } from "../../support/purchasePlus";
import { renderApp } from "../../support/renderApp";
import { pressButton, pressControl } from "../../support/userActions";

const PAID_ARTICLE_URL = "/article/short-days";
const PAID_TEXT = /In summer, daylight finds you/;

test.each(ARTICLES)("renders $id with its link", async ({ id }) => {
    await renderApp({ url: `/article/${id}`, isPlus: true });

    expect(screen.getByRole("link")).toBeOnTheScreen();
});

test("lists the sources", async () => {
    await renderApp({ url: "/article/light-sets-the-clock" });

    expect(screen.getByText(/^Czeisler and others, 1999/)).toBeOnTheScreen();
});

test("shows a paid article's outline in place of its text without Plus", async () => {
    await renderApp({ url: PAID_ARTICLE_URL });

    expect(screen.getByText("Gray still counts")).toBeOnTheScreen();
    expect(screen.queryByText(PAID_TEXT)).toBeNull();
});

test("shows a paid article's text after a purchase", async () => {
    await renderApp({ url: PAID_ARTICLE_URL });
    await pressButton("Read with Sunwake Plus");

    await purchasePlus();

    expect(screen.getByText(PAID_TEXT)).toBeOnTheScreen();
});

test("opens a linked screen above the article", async () => {
    const { getPathname } = await renderApp({ url: PAID_ARTICLE_URL, isPlus: true });

    await pressControl("link", "Open the year map");

    expect(getPathname()).toBe("/year");
});

test("closes the article to open a linked tab", async () => {
    const { getPathname } = await renderApp({ url: "/learn" });
    await pressButton(/^Why indoors is darker/);

    await pressControl("link", "See today’s light");

    expect(getPathname()).toBe("/sun");
    expect(router.canDismiss()).toBe(false);
});

test("returns from the next article straight to the library", async () => {
    const { getPathname } = await renderApp({ url: "/learn", isPlus: true });
    await pressButton(/^Why indoors is darker/);
    await pressButton(/^Getting through the short days/);

    await pressButton("Back");

    expect(getPathname()).toBe("/learn");
});

test("leads to the library from an unknown id", async () => {
    const { getPathname } = await renderApp({ url: "/article/unknown" });

    await pressButton("See all articles");

    expect(getPathname()).toBe("/learn");
});
