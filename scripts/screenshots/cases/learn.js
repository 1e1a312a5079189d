const ARTICLE_URL = "/article/indoors-is-darker";
const THEMES = ["light", "dark", "dawn", "dusk", "ocean", "forest"];

const scrollToText = (text) => (page) =>
    page
        .getByText(text, { exact: true })
        .evaluate((element) => element.scrollIntoView({ block: "center" }));

const createThemeCases = (theme) => {
    const options = { scenario: "plus", data: { settings: { theme } } };

    return [
        { ...options, name: `learn-${theme}`, url: "/learn" },
        { ...options, name: `article-${theme}`, url: "/article/lighting-an-evening" },
        {
            ...options,
            name: `article-${theme}-end`,
            url: ARTICLE_URL,
            prepare: scrollToText("Sources")
        }
    ];
};

export default [
    ...THEMES.flatMap(createThemeCases),
    { name: "learn-free", url: "/learn" },
    { name: "learn-tablet", url: "/learn", device: "tablet" },
    { name: "article-table", url: ARTICLE_URL, prepare: scrollToText("5,000 lux") },
    {
        name: "article-list",
        url: "/article/lighting-an-evening",
        scenario: "plus",
        prepare: scrollToText("Color.")
    },
    {
        name: "article-wide-table",
        url: "/article/shifting-your-wake-time",
        scenario: "plus",
        prepare: scrollToText("Steady")
    },
    { name: "article-tablet", url: ARTICLE_URL, device: "tablet" },
    { name: "article-locked", url: "/article/short-days" },
    { name: "article-unknown", url: "/article/unknown" }
];
