import { router } from "expo-router";
import { useState } from "react";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import EmptyState from "@/components/EmptyState";
import SegmentedControl from "@/components/SegmentedControl";
import Columns from "@/components/layout/Columns";
import { usePlusGate } from "@/hooks/usePlusGate";
import { selectSleepReport } from "@/state/selectors/statisticsSelectors";

import LightLegendCard from "../LightLegendCard";
import DriftHint from "./DriftHint";
import QualityCard from "./QualityCard";
import SummaryCard from "./SummaryCard";
import SunriseNotice from "./SunriseNotice";
import TimelineCard from "./TimelineCard";
import WeekendCard from "./WeekendCard";

const FREE_DAY_COUNT = 7;
const DAY_COUNTS = [FREE_DAY_COUNT, 30, 90];

const SleepStats = () => {
    const { isPlus, requirePlus } = usePlusGate();
    const [selectedDayCount, setSelectedDayCount] = useState(FREE_DAY_COUNT);
    const dayCount = isPlus ? selectedDayCount : FREE_DAY_COUNT;
    const report = useSelector((state) => selectSleepReport(state, dayCount));
    const options = DAY_COUNTS.map((value) => ({
        value,
        label: `${value} days`,
        isLocked: !isPlus && value !== FREE_DAY_COUNT
    }));

    const handlePeriodChange = (value) => {
        if (value === FREE_DAY_COUNT) setSelectedDayCount(value);
        else requirePlus("statistics", () => setSelectedDayCount(value));
    };

    return (
        <>
            <SegmentedControl
                label="Period"
                options={options}
                value={dayCount}
                onChange={handlePeriodChange}
            />
            <DriftHint />
            {report ? (
                <Columns
                    left={
                        <>
                            <SummaryCard report={report} />
                            <TimelineCard timeline={report.timeline} />
                        </>
                    }
                    right={
                        <>
                            <SunriseNotice sunrise={report.sunrise} />
                            <WeekendCard report={report} />
                            <QualityCard report={report} />
                            <LightLegendCard />
                        </>
                    }
                />
            ) : (
                <EmptyState
                    icon="stats-chart"
                    sky="night"
                    title="Log at least 3 nights to see stats."
                    message={`Nights of the last ${dayCount} days count when they have a bedtime or a wake time.`}
                >
                    <Button
                        label="Log a night"
                        tone="sleep"
                        onPress={() => router.navigate("/night")}
                    />
                </EmptyState>
            )}
        </>
    );
};

export default SleepStats;
