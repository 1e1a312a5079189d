import { StyleSheet, View } from "react-native";

import Card from "@/components/Card";
import Text from "@/components/Text";
import DecorativeSky from "@/components/sky/DecorativeSky";
import { calculateReadingTimeMin } from "@/domain/library/library";
import { SPACING } from "@/theme/metrics";

const FeaturedArticle = ({ article, onOpen }) => {
    const caption = `Start here · ${calculateReadingTimeMin(article)} min`;

    return (
        <Card
            aria-label={`${article.title}, ${caption}`}
            onPress={() => onOpen(article)}
            style={styles.card}
        >
            <View style={styles.picture}>
                <DecorativeSky groundHeight={40} pathHeight={64} pathDepth={44} />
            </View>
            <View style={styles.texts}>
                <Text variant="label" color="accent">
                    {caption}
                </Text>
                <Text variant="value">{article.title}</Text>
                <Text color="textSecondary">{article.summary}</Text>
            </View>
        </Card>
    );
};

const styles = StyleSheet.create({
    card: { gap: 0, padding: 0, overflow: "hidden" },
    picture: { height: 148 },
    texts: { gap: SPACING.xs, padding: SPACING.lg }
});

export default FeaturedArticle;
