import { router, useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";

import SegmentedControl from "@/components/SegmentedControl";
import Screen from "@/components/layout/Screen";
import TabHeader from "@/components/layout/TabHeader";
import { selectIsPlus } from "@/state/reducers/entitlementReducer";

import DaylightPlanner from "./Daylight/DaylightPlanner";
import RhythmPlanner from "./Rhythm/RhythmPlanner";

const PlanScreen = () => {
    const { view: requestedView } = useLocalSearchParams();
    const isPlus = useSelector(selectIsPlus);
    const options = [
        { value: "rhythm", label: "Rhythm", isLocked: !isPlus },
        { value: "daylight", label: "Daylight" }
    ];
    const defaultView = isPlus ? "rhythm" : "daylight";
    const isKnownView = options.some((option) => option.value === requestedView);
    const view = isKnownView ? requestedView : defaultView;

    const header = (
        <>
            <TabHeader title="Plan" />
            <SegmentedControl
                label="Planner"
                options={options}
                value={view}
                onChange={(value) => router.setParams({ view: value })}
            />
        </>
    );

    return (
        <Screen hasColumns header={header}>
            {view === "rhythm" ? <RhythmPlanner /> : <DaylightPlanner />}
        </Screen>
    );
};

export default PlanScreen;
