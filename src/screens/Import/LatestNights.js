import { useMemo } from "react";

import Card from "@/components/Card";
import NightAxisLabels from "@/components/NightAxisLabels";
import { calculateNightAxis, listSleepSpans } from "@/domain/sleep/nightAxis";
import { compareNights } from "@/domain/sleep/nightOrder";

import PreviewNight from "./PreviewNight";

const MAX_NIGHT_COUNT = 3;

/** A sample of the new nights, by which a user can check that dates and times are right. */
const LatestNights = ({ nights }) => {
    const latestNights = useMemo(
        () => [...nights].sort(compareNights).slice(0, MAX_NIGHT_COUNT),
        [nights]
    );
    const axis = calculateNightAxis(listSleepSpans(latestNights));

    return (
        <Card title="Latest new nights">
            {latestNights.map((night, index) => (
                <PreviewNight key={index} night={night} axis={axis} />
            ))}
            <NightAxisLabels axis={axis} />
        </Card>
    );
};

export default LatestNights;
