import { existsSync, readdirSync } from "node:fs";

import { ARTICLES } from "@/domain/library/articles";
import {
    TOPIC_NAMES,
    countWords,
    findNextArticle,
    listHeadings,
    splitArticleBody
} from "@/domain/library/library";

const hasRouteFile = (pathname) =>
    existsSync(`app${pathname}.js`) || existsSync(`app/(tabs)${pathname}.js`);

const listLinkedPathnames = ({ body }) =>
    [...body.matchAll(/\]\(([^)?]*)/g)].map(([, pathname]) => pathname);

test("has 15 articles", () => {
    expect(ARTICLES).toHaveLength(15);
});

test("has one article for each Markdown file", () => {
    const fileNames = ARTICLES.map(({ id }) => `${id}.md`);

    expect(fileNames.sort()).toEqual(readdirSync("assets/articles").sort());
});

test.each(Object.keys(TOPIC_NAMES))(
    "has one free article, then two paid, on %s",
    (topic) => {
        const articles = ARTICLES.filter((article) => article.topic === topic);

        expect(articles.map(({ free }) => free)).toEqual([true, false, false]);
    }
);

test("has no next article after the last", () => {
    expect(findNextArticle(ARTICLES.at(-1))).toBeNull();
});

describe.each(ARTICLES)("$id", (article) => {
    test("has 450 to 700 words", () => {
        expect(countWords(article)).toBeGreaterThanOrEqual(450);
        expect(countWords(article)).toBeLessThanOrEqual(700);
    });

    test("has a one-sentence summary", () => {
        expect(article.summary).toMatch(/^[^.]+\.$/);
    });

    test("has headings", () => {
        expect(listHeadings(article).length).toBeGreaterThanOrEqual(3);
    });

    test("has something to try", () => {
        expect(article.body).toContain("> ### Try this");
    });

    test("links to a route of the app", () => {
        expect(listLinkedPathnames(article).map(hasRouteFile)).toEqual([true]);
    });

    test("lists its sources", () => {
        expect(splitArticleBody(article).sources.length).toBeGreaterThanOrEqual(2);
    });
});
