import { formatRemainingDaylight } from "@/utils/formatSun";

import Figure from "./Figure";
import Text from "./Text";

// Keeps "13 h 03 min" on one line in a card on a small phone.
const MAX_DISPLAY_FONT_SCALE = 1.1;
const SENTENCE_VARIANTS = { display: "title", value: "bodyStrong" };

/** Shows a calculateRemainingDaylight result; variant is "display" or "value". */
const RemainingDaylightFigure = ({ daylight, variant = "value" }) => {
    const text = formatRemainingDaylight(daylight);
    const hasSunSet = daylight.remainingMin === 0 && daylight.polar !== "polarNight";

    if (hasSunSet) return <Text variant={SENTENCE_VARIANTS[variant]}>{text}</Text>;
    if (variant === "value") return <Figure>{text}</Figure>;

    return (
        <Figure variant="display" maxFontSizeMultiplier={MAX_DISPLAY_FONT_SCALE}>
            {text}
        </Figure>
    );
};

export default RemainingDaylightFigure;
