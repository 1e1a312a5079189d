import { formatCount } from "@/utils/formatNumber";

import Figure from "../Figure";

const NEAR_DAY_LABELS = ["Today", "Tomorrow"];

/** Shows "Today", "Tomorrow" or "68 days" for a dayCount of 0 or more. */
const DayCountdownFigure = ({ dayCount, ...figureProps }) => (
    <Figure {...figureProps}>
        {NEAR_DAY_LABELS[dayCount] ?? formatCount(dayCount, "day")}
    </Figure>
);

export default DayCountdownFigure;
