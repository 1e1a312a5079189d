import { calculateReadingTimeMin, isArticleLocked } from "@/domain/library/library";
import { usePlusGate } from "@/hooks/usePlusGate";

import ArticlePicture from "./ArticlePicture";
import ListRow from "./ListRow";

/** A row of a ListGroup. For a locked article, onOpen(article) follows the purchase of Plus. */
const ArticleRow = ({ article, onOpen }) => {
    const { isPlus, requirePlus } = usePlusGate();
    const isLocked = isArticleLocked(article, isPlus);
    const openArticle = () => onOpen(article);

    return (
        <ListRow
            title={article.title}
            subtitle={`${calculateReadingTimeMin(article)} min read`}
            leading={<ArticlePicture article={article} />}
            isLocked={isLocked}
            onPress={isLocked ? () => requirePlus("library", openArticle) : openArticle}
        />
    );
};

export default ArticleRow;
