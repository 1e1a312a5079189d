// Usage: node scripts/renderIcons.js
// Draws the images that app.json names. The mark is a rising sun above its wake on the water,
// whose ripples are also the bars of a sleep timeline.
const path = require("node:path");

const { launchBrowser } = require("./preview/browser");

const OUTPUT_DIRECTORY = path.resolve(__dirname, "../assets/images");

// Every drawing has this size, with the origin at its center.
const CANVAS_SIZE = 1024;
const HALF_SIZE = CANVAS_SIZE / 2;

const HORIZON_Y = 24;
const SUN_RADIUS = 272;
const RIPPLE_HEIGHT = 54;
const RIPPLE_GAP = 30;
const RIPPLES = [
    { centerX: 0, width: 500, color: "#FFC561" },
    { centerX: 34, width: 356, color: "#F9906B" },
    { centerX: -26, width: 228, color: "#C98BC9" },
    { centerX: 8, width: 104, color: "#8F96F5" }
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
        cx="0" cy="${HORIZON_Y}" r="${HALF_SIZE}">
        <stop offset="0.45" stop-color="#FFA95C" stop-opacity="0.75" />
        <stop offset="0.7" stop-color="#FF8F6B" stop-opacity="0.2" />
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

const drawRipple = ({ centerX, width, color }, index) => {
    const y = HORIZON_Y + RIPPLE_GAP + index * (RIPPLE_HEIGHT + RIPPLE_GAP);

    return `<rect x="${centerX - width / 2}" y="${y}" width="${width}" height="${RIPPLE_HEIGHT}"
        rx="${RIPPLE_HEIGHT / 2}" fill="${color}" />`;
};

const drawMark = () =>
    `<path d="M${-SUN_RADIUS} ${HORIZON_Y} a${SUN_RADIUS} ${SUN_RADIUS} 0 0 1 ${2 * SUN_RADIUS} 0 z"
        fill="url(#sun)" />` + RIPPLES.map(drawRipple).join("");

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
    { name: "splash", content: drawMark(), scale: 1.1 },
    { name: "notification", content: drawWhiteMark(), scale: 1.35, size: 96 }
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
