import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import { listHeadings } from "@/domain/library/library";

/** Shows what a locked article covers. */
const ArticleOutline = ({ article }) => (
    <ListGroup title="In this article">
        {listHeadings(article).map((heading) => (
            <ListRow key={heading} title={heading} />
        ))}
        <ListRow title="Something to try, and the sources" />
    </ListGroup>
);

export default ArticleOutline;
