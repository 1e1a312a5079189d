import { router } from "expo-router";

import ArticleRow from "@/components/ArticleRow";
import ListGroup from "@/components/ListGroup";
import Columns from "@/components/layout/Columns";
import Screen from "@/components/layout/Screen";
import TabHeader from "@/components/layout/TabHeader";
import { ARTICLES } from "@/domain/library/articles";
import { TOPIC_NAMES } from "@/domain/library/library";

import FeaturedArticle from "./FeaturedArticle";

const [FEATURED_ARTICLE, ...LISTED_ARTICLES] = ARTICLES;
const TOPICS = Object.keys(TOPIC_NAMES);

// The featured article takes about as much room as one topic.
const LEFT_TOPIC_COUNT = Math.floor(TOPICS.length / 2);

const openArticle = ({ id }) => router.navigate(`/article/${id}`);

const renderTopic = (topic) => (
    <ListGroup key={topic} title={TOPIC_NAMES[topic]}>
        {LISTED_ARTICLES.filter((article) => article.topic === topic).map((article) => (
            <ArticleRow key={article.id} article={article} onOpen={openArticle} />
        ))}
    </ListGroup>
);

const LearnScreen = () => (
    <Screen hasColumns header={<TabHeader title="Learn" />}>
        <Columns
            left={
                <>
                    <FeaturedArticle article={FEATURED_ARTICLE} onOpen={openArticle} />
                    {TOPICS.slice(0, LEFT_TOPIC_COUNT).map(renderTopic)}
                </>
            }
            right={TOPICS.slice(LEFT_TOPIC_COUNT).map(renderTopic)}
        />
    </Screen>
);

export default LearnScreen;
