import { formatRemainingDaylight } from "@/utils/formatSun";

import Figure from "./Figure";
import Text from "./Text";

const SENTENCE_VARIANTS = { display: "title", value: "bodyStrong" };

/** Shows a calculateRemainingDaylight result; variant is "display" or "value". */
const RemainingDaylightFigure = ({ daylight, variant = "value" }) => {
    const text = formatRemainingDaylight(daylight);
    const hasSunSet = daylight.remainingMin === 0 && daylight.polar !== "polarNight";

    if (hasSunSet) return <Text variant={SENTENCE_VARIANTS[variant]}>{text}</Text>;
    return <Figure variant={variant}>{text}</Figure>;
};

export default RemainingDaylightFigure;
