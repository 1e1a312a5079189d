import { applyOpacity } from "./colors";
import { RADIUS, SPACING } from "./metrics";
import { FONTS, TYPOGRAPHY } from "./typography";

const READING_TEXT = { fontFamily: FONTS.regular, fontSize: 17, lineHeight: 27 };

/**
 * Returns the styles of a palette, keyed by the node types of react-native-markdown-display.
 * Text styles are inherited by the nodes inside.
 */
export const createMarkdownStyles = (theme) => ({
    body: { ...READING_TEXT, gap: SPACING.lg, color: theme.text },
    heading1: { ...TYPOGRAPHY.title },
    heading2: { ...TYPOGRAPHY.value, marginTop: SPACING.md, marginBottom: -SPACING.sm },
    heading3: { ...TYPOGRAPHY.heading, marginBottom: -SPACING.sm },
    strong: { fontFamily: FONTS.medium },
    link: { color: theme.accent, textDecorationLine: "underline" },
    hr: { height: 1, backgroundColor: theme.border },
    blockquote: {
        gap: SPACING.md,
        marginVertical: SPACING.sm,
        padding: SPACING.lg,
        borderWidth: 1,
        borderRadius: RADIUS.lg,
        borderColor: applyOpacity(theme.accent, 0.3),
        backgroundColor: theme.surface
    },
    bullet_list: { gap: SPACING.sm },
    ordered_list: { gap: SPACING.sm },
    list_item: { flexDirection: "row", gap: SPACING.sm },
    list_marker: { ...READING_TEXT, minWidth: SPACING.lg, fontFamily: FONTS.medium },
    list_content: { flex: 1 },
    table: {
        paddingHorizontal: SPACING.lg,
        paddingVertical: SPACING.xs,
        borderRadius: RADIUS.lg,
        backgroundColor: theme.surface
    },
    thead: { borderBottomWidth: 1, borderColor: theme.border },
    tbody: { paddingVertical: SPACING.xs },
    tr: { flexDirection: "row", gap: SPACING.md, paddingVertical: SPACING.sm },
    th: { ...TYPOGRAPHY.label, flex: 1, color: theme.textSecondary },
    td: { ...TYPOGRAPHY.body, flex: 1 }
});
