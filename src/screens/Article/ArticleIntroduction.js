import { StyleSheet, View } from "react-native";

import ArticlePicture from "@/components/ArticlePicture";
import Text from "@/components/Text";
import { calculateReadingTimeMin } from "@/domain/library/library";
import { SPACING } from "@/theme/metrics";

const ArticleIntroduction = ({ article }) => (
    <>
        <ArticlePicture article={article} isCover />
        <View style={styles.texts}>
            <Text variant="label" color="accent">
                {`${calculateReadingTimeMin(article)} min read`}
            </Text>
            <Text role="heading" variant="title" style={styles.title}>
                {article.title}
            </Text>
            <Text color="textSecondary" style={styles.summary}>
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
