import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import ArticleRow from "@/components/ArticleRow";
import Divider from "@/components/Divider";
import ListGroup from "@/components/ListGroup";
import MarkdownText from "@/components/MarkdownText";
import Text from "@/components/Text";
import { findNextArticle, splitArticleBody } from "@/domain/library/library";
import { SPACING } from "@/theme/metrics";

// Replacing the screen keeps Back one step from the library, however many articles are read.
const replaceArticle = ({ id }) => router.replace(`/article/${id}`);

const ArticleBody = ({ article }) => {
    const { text, sources } = splitArticleBody(article);
    const nextArticle = findNextArticle(article);

    return (
        <>
            <View style={styles.body}>
                <Divider />
                <MarkdownText>{text}</MarkdownText>
                <View style={styles.sources}>
                    <Text role="heading" variant="label">
                        Sources
                    </Text>
                    {sources.map((source) => (
                        <Text key={source} variant="caption" color="textSecondary">
                            {source}
                        </Text>
                    ))}
                </View>
                <Text variant="caption" color="textSecondary">
                    This is general information, not medical advice.
                </Text>
            </View>
            {nextArticle && (
                <ListGroup title="Read next">
                    <ArticleRow article={nextArticle} onOpen={replaceArticle} />
                </ListGroup>
            )}
        </>
    );
};

const styles = StyleSheet.create({
    body: { gap: SPACING.lg, paddingHorizontal: SPACING.xs, paddingBottom: SPACING.sm },
    sources: { gap: SPACING.xs }
});

export default ArticleBody;
