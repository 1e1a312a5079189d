import { screen } from "@testing-library/react-native";

import { purchasePlus } from "../../support/purchasePlus";
import { renderApp } from "../../support/renderApp";
import { pressButton } from "../../support/userActions";

const PAID_ARTICLE_NAME = /^Getting through the short days/;

test("lists every article once, without a place", async () => {
    await renderApp({ url: "/learn" });

    expect(screen.getAllByLabelText(/\d min/)).toHaveLength(15);
});

test("locks ten articles without Plus", async () => {
    await renderApp({ url: "/learn" });

    expect(screen.getAllByLabelText(/needs Plus$/)).toHaveLength(10);
});

test("opens the featured article", async () => {
    const { getPathname } = await renderApp({ url: "/learn" });

    await pressButton(/Start here/);

    expect(getPathname()).toBe("/article/light-sets-the-clock");
});

test("opens a free article without Plus", async () => {
    const { getPathname } = await renderApp({ url: "/learn" });

    await pressButton(/^How long caffeine lasts/);

    expect(getPathname()).toBe("/article/how-long-caffeine-lasts");
});

test("opens Upgrade for a paid article without Plus", async () => {
    const { getPathname } = await renderApp({ url: "/learn" });

    await pressButton(PAID_ARTICLE_NAME);

    expect(getPathname()).toBe("/upgrade");
});

test("opens the paid article after a purchase", async () => {
    const { getPathname } = await renderApp({ url: "/learn" });
    await pressButton(PAID_ARTICLE_NAME);

    await purchasePlus();

    expect(getPathname()).toBe("/article/short-days");
});

test("opens a paid article with Plus", async () => {
    const { getPathname } = await renderApp({ url: "/learn", isPlus: true });

    await pressButton(PAID_ARTICLE_NAME);

    expect(getPathname()).toBe("/article/short-days");
});
