// Usage: node scripts/renderIcons.js
// Draws the images that app.json names. The mark is a rising sun above its wake on the water,
// whose ripples are also the bars of a sleep timeline.
const path = require("node:path");

const { launchBrowser } = require("./preview/browser");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../assets/images");

// Every drawing has this size, with the origin at its center.
const CANVAS_SIZE = 1024;
const HALF_SIZE = CANVAS_SIZE / 2;

const HORIZON_Y = 104;
const SUN_RADIUS = 224;
const SUN_CENTER_HEIGHT = 140;
const RIPPLE_HEIGHT = 42;
const RIPPLE_GAP = 32;
const RIPPLES = [
    { rowIndex: 0, left: -292, right: 292, color: "#FFC561" },
    { rowIndex: 1, left: -204, right: 76, color: "#F78C78" },
    { rowIndex: 1, left: 108, right: 204, color: "#F78C78" },
    { rowIndex: 2, left: -116, right: -74, color: "#A398F7" },
    { rowIndex: 2, left: -42, right: 116, color: "#A398F7" }
];

// A launcher shows the central 72 of an adaptive layer's 108 dp.
const ADAPTIVE_SCALE = 72 / 108;

const GRADIENTS = `
    <linearGradient id="sky" gradientUnits="userSpaceOnUse"
        x1="0" y1="${-HALF_SIZE}" x2="0" y2="${HORIZON_Y}">
        <stop offset="0" stop-color="#22357F" />
        <stop offset="0.5" stop-color="#7A55A3" />
        <stop offset="0.82" stop-color="#E2747A" />
        <stop offset="1" stop-color="#FB9A55" />
    </linearGradient>
    <linearGradient id="water" gradientUnits="userSpaceOnUse"
        x1="0" y1="${HORIZON_Y}" x2="0" y2="${HALF_SIZE}">
        <stop offset="0" stop-color="#352A66" />
        <stop offset="1" stop-color="#0E1640" />
    </linearGradient>
    <radialGradient id="glow" gradientUnits="userSpaceOnUse"
        cx="0" cy="${HORIZON_Y - SUN_CENTER_HEIGHT}" r="${HALF_SIZE}">
        <stop offset="0.36" stop-color="#FFA95C" stop-opacity="0.75" />
        <stop offset="0.62" stop-color="#FF8F6B" stop-opacity="0.2" />
        <stop offset="1" stop-color="#FF8F6B" stop-opacity="0" />
    </radialGradient>
    <linearGradient id="sun" x1="0" y1="0" x2="0" y2="1">
        <stop offset="0" stop-color="#FFFDF4" />
        <stop offset="1" stop-color="#FFDD8F" />
    </linearGradient>`;

/** The bands are larger than the canvas, so that they still fill it when scaled down. */
const drawBand = (y, fill) =>
    `<rect x="${-CANVAS_SIZE}" y="${y}" width="${2 * CANVAS_SIZE}" height="${CANVAS_SIZE}"
        fill="${fill}" />`;

const drawBackground = () =>
    drawBand(HORIZON_Y - CANVAS_SIZE + 1, "url(#sky)") +
    drawBand(HORIZON_Y - CANVAS_SIZE + 1, "url(#glow)") +
    drawBand(HORIZON_Y, "url(#water)");

const drawRipple = ({ rowIndex, left, right, color }) => {
    const y = HORIZON_Y + RIPPLE_GAP + rowIndex * (RIPPLE_HEIGHT + RIPPLE_GAP);

    return `<rect x="${left}" y="${y}" width="${right - left}" height="${RIPPLE_HEIGHT}"
        rx="${RIPPLE_HEIGHT / 2}" fill="${color}" />`;
};

const drawSun = () => {
    const halfChord = Math.sqrt(SUN_RADIUS ** 2 - SUN_CENTER_HEIGHT ** 2);
    const arc = `A${SUN_RADIUS} ${SUN_RADIUS} 0 1 1 ${halfChord} ${HORIZON_Y}`;

    return `<path d="M${-halfChord} ${HORIZON_Y} ${arc} Z" fill="url(#sun)" />`;
};

const drawMark = () => drawSun() + RIPPLES.map(drawRipple).join("");

const drawWhiteMark = () => drawMark().replace(/fill="[^"]+"/g, 'fill="#FFFFFF"');

// Android 12 masks the splash image with a circle, and tints the notification icon's alpha.
const IMAGES = [
    { name: "icon", content: drawBackground() + drawMark(), isOpaque: true },
    {
        name: "adaptive-background",
        content: drawBackground(),
        scale: ADAPTIVE_SCALE,
        isOpaque: true
    },
    { name: "adaptive-foreground", content: drawMark(), scale: ADAPTIVE_SCALE },
    { name: "adaptive-monochrome", content: drawWhiteMark(), scale: ADAPTIVE_SCALE },
    { name: "splash", content: drawMark() },
    { name: "notification", content: drawWhiteMark(), scale: 1.5, size: 96 }
];

const renderImage = async (page, image) => {
    const { name, content, scale = 1, size = CANVAS_SIZE, isOpaque = false } = image;

    await page.setViewportSize({ width: size, height: size });
    await page.setContent(`
        <svg viewBox="${-HALF_SIZE} ${-HALF_SIZE} ${CANVAS_SIZE} ${CANVAS_SIZE}"
            style="position: fixed; inset: 0">
            <defs>${GRADIENTS}</defs>
            <g transform="scale(${scale})">${content}</g>
        </svg>`);
    await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, `${name}.png`),
        omitBackground: !isOpaque
    });
};

const main = async () => {
    const browser = await launchBrowser();

    try {
        const page = await browser.newPage();
        for (const image of IMAGES) await renderImage(page, image);
    } finally {
        await browser.close();
    }
};

main();
