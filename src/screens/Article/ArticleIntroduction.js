import { StyleSheet, View } from "react-native";

import ArticlePicture from "@/components/ArticlePicture";
import Text from "@/components/Text";
import { calculateReadingTimeMin } from "@/domain/library/library";
import { SPACING } from "@/theme/metrics";
import { MAX_FONT_SCALES } from "@/theme/typography";

// At this scale the summary is as large as the body text at its own limit.
const MAX_SUMMARY_FONT_SCALE = 1.8;

const ArticleIntroduction = ({ article }) => (
    <>
        <ArticlePicture article={article} isCover />
        <View style={styles.texts}>
            <Text variant="label" color="accent">
                {`${calculateReadingTimeMin(article)} min read`}
            </Text>
            <Text
                role="heading"
                variant="title"
                maxFontSizeMultiplier={MAX_FONT_SCALES.value}
                style={styles.title}
            >
                {article.title}
            </Text>
            <Text
                color="textSecondary"
                maxFontSizeMultiplier={MAX_SUMMARY_FONT_SCALE}
                style={styles.summary}
            >
                {article.summary}
            </Text>
        </View>
    </>
);

const styles = StyleSheet.create({
    texts: {
        gap: SPACING.sm,
        paddingHorizontal: SPACING.xs,
        paddingVertical: SPACING.sm
    },
    title: { fontSize: 30, lineHeight: 36 },
    summary: { fontSize: 19, lineHeight: 28 }
});

export default ArticleIntroduction;
