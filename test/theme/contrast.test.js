import { SKY_COLORS, SKY_GRADIENTS } from "@/theme/colors";
import { PALETTES } from "@/theme/palettes";

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_PAIRS = [
    ...["text", "textSecondary", "accent", "sleep", "danger"].flatMap((foreground) => [
        [foreground, "background"],
        [foreground, "surface"]
    ]),
    ["textSecondary", "border"],
    ["onAccent", "accent"],
    ["onSleep", "sleep"],
    ["onSleep", "danger"]
];

// WCAG 2.2, definitions of relative luminance and contrast ratio.
const calculateLuminance = (color) => {
    const [red, green, blue] = color.match(/\w\w/g).map((hex) => {
        const channel = parseInt(hex, 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });

    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};

const calculateContrastRatio = (firstColor, secondColor) => {
    const luminances = [firstColor, secondColor].map(calculateLuminance);

    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
};

test.each(Object.entries(PALETTES))(
    "keeps every text pair of the %s palette at 4.5:1",
    (_, palette) => {
        const weakPairs = TEXT_PAIRS.filter(
            ([foreground, background]) =>
                calculateContrastRatio(palette[foreground], palette[background]) <
                MIN_CONTRAST_RATIO
        );

        expect(weakPairs).toEqual([]);
    }
);

test("keeps white text at 4.5:1 in the upper 62% of every sky", () => {
    const upperColors = SKY_GRADIENTS.flatMap(({ sky }) => sky.slice(0, 2));

    expect(
        upperColors.filter(
            (color) => calculateContrastRatio(SKY_COLORS.text, color) < MIN_CONTRAST_RATIO
        )
    ).toEqual([]);
});
