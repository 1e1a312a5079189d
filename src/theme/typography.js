// Android ignores fontWeight on a loaded font, so each weight is a family of its own.
export const FONTS = {
    light: "Roboto_300Light",
    regular: "Roboto_400Regular",
    medium: "Roboto_500Medium"
};

export const TYPOGRAPHY = {
    display: {
        fontFamily: FONTS.light,
        fontSize: 56,
        lineHeight: 64,
        letterSpacing: -1.5
    },
    title: {
        fontFamily: FONTS.medium,
        fontSize: 34,
        lineHeight: 42,
        letterSpacing: -0.5
    },
    value: { fontFamily: FONTS.medium, fontSize: 22, lineHeight: 28 },
    heading: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 24 },
    bodyStrong: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 21 },
    body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
    label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
    caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
    axis: { fontFamily: FONTS.regular, fontSize: 11, lineHeight: 14 }
};

// Text that is large already, or that labels a drawing, follows the system size less far.
export const MAX_FONT_SCALES = { display: 1.2, title: 1.3, value: 1.5, axis: 1.3 };
export const DEFAULT_MAX_FONT_SCALE = 2;
