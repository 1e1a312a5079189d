import { router, useLocalSearchParams } from "expo-router";

import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import Screen from "@/components/layout/Screen";
import StackHeader from "@/components/layout/StackHeader";
import { TOPIC_NAMES, findArticle, isArticleLocked } from "@/domain/library/library";
import { usePlusGate } from "@/hooks/usePlusGate";

import ArticleBody from "./ArticleBody";
import ArticleIntroduction from "./ArticleIntroduction";
import ArticleOutline from "./ArticleOutline";

const ArticleScreen = () => {
    const { id } = useLocalSearchParams();
    const { isPlus, requirePlus } = usePlusGate();
    const article = findArticle(id);

    if (!article) {
        return (
            <Screen header={<StackHeader title="Learn" />}>
                <EmptyState
                    icon="book"
                    sky="dusk"
                    title="Article not found"
                    message="This link does not lead to anything in the library."
                >
                    <Button
                        label="See all articles"
                        onPress={() => router.dismissTo("/learn")}
                    />
                </EmptyState>
            </Screen>
        );
    }

    const isLocked = isArticleLocked(article, isPlus);
    const unlockButton = (
        <Button
            icon="lock-closed"
            label="Read with Sunwake Plus"
            onPress={() => requirePlus("library")}
        />
    );

    return (
        <Screen
            header={<StackHeader title={TOPIC_NAMES[article.topic]} />}
            footer={isLocked ? unlockButton : null}
        >
            <ArticleIntroduction article={article} />
            {isLocked ? (
                <ArticleOutline article={article} />
            ) : (
                <ArticleBody article={article} />
            )}
        </Screen>
    );
};

export default ArticleScreen;
