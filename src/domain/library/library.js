import { ARTICLES } from "./articles";

const WORDS_PER_MINUTE = 200;
const SOURCES_HEADING = "\n## Sources\n";

export const TOPIC_NAMES = {
    innerClock: "Inner clock",
    daylight: "Daylight",
    screens: "Screens at night",
    caffeine: "Caffeine",
    diaries: "Sleep diaries"
};

export const findArticle = (id) => ARTICLES.find((article) => article.id === id) ?? null;

/** Returns null after the last article. */
export const findNextArticle = (article) =>
    ARTICLES[ARTICLES.indexOf(article) + 1] ?? null;

export const isArticleLocked = (article, isPlus) => !article.free && !isPlus;

/** Returns the Markdown `text` before the Sources heading, and the `sources` listed below it. */
export const splitArticleBody = ({ body }) => {
    const [text, sourceList] = body.split(SOURCES_HEADING);
    const sources = sourceList
        .trim()
        .split("\n")
        .map((line) => line.replace(/^- /, ""));

    return { text, sources };
};

export const listHeadings = (article) =>
    splitArticleBody(article)
        .text.match(/^## .+$/gm)
        .map((line) => line.replace("## ", ""));

/** Counts the words before the sources; Markdown punctuation is not a word. */
export const countWords = (article) =>
    splitArticleBody(article).text.match(/\w\S*/g).length;

export const calculateReadingTimeMin = (article) =>
    Math.ceil(countWords(article) / WORDS_PER_MINUTE);
