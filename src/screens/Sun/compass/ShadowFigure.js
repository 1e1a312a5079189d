import { useSelector } from "react-redux";

import LabeledFigure from "@/components/LabeledFigure";
import { calculateShadowRatio } from "@/domain/sun/shadow";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { formatShadowRatio } from "@/utils/formatSun";
import { formatTime } from "@/utils/formatTime";

import { useSunSample } from "../timeline/useSunSample";

const ShadowFigure = ({ timeZone }) => {
    const hour24 = useSelector(selectHour24);
    const { timestamp, altitude } = useSunSample();

    return (
        <LabeledFigure
            label={`Shadow, ${formatTime(timestamp, timeZone, hour24)}`}
            value={formatShadowRatio(calculateShadowRatio(altitude))}
        />
    );
};

export default ShadowFigure;
