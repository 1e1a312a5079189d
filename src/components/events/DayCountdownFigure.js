import { formatCount } from "@/utils/formatNumber";

import Figure from "../Figure";

/** Shows "Today" or "68 days" for a dayCount of 0 or more. */
const DayCountdownFigure = ({ dayCount, ...figureProps }) => (
    <Figure {...figureProps}>
        {dayCount === 0 ? "Today" : formatCount(dayCount, "day")}
    </Figure>
);

export default DayCountdownFigure;
