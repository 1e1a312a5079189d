import { getLastStepIndex, getStepIndex } from "@/domain/rhythm/planSchedule";
import { formatDate } from "@/utils/formatDate";

/** Returns "Step 3 of 5". */
export const formatStepPosition = (plan, date) =>
    `Step ${getStepIndex(plan, date) + 1} of ${getLastStepIndex(plan) + 1}`;

/** Returns "14 – 16 April", "29 Apr – 1 May", "14 April" or "From 20 April". */
export const formatStepDates = ({ firstDate, lastDate }) => {
    if (!lastDate) return `From ${formatDate(firstDate)}`;
    if (firstDate === lastDate) return formatDate(firstDate);
    if (firstDate.slice(0, 7) === lastDate.slice(0, 7)) {
        return `${formatDate(firstDate, "d")} – ${formatDate(lastDate)}`;
    }
    return `${formatDate(firstDate, "d MMM")} – ${formatDate(lastDate, "d MMM")}`;
};
