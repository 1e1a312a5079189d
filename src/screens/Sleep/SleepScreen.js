import { router, useLocalSearchParams } from "expo-router";
import { useSelector } from "react-redux";

import IconButton from "@/components/IconButton";
import SegmentedControl from "@/components/SegmentedControl";
import Screen from "@/components/layout/Screen";
import TabHeader from "@/components/layout/TabHeader";
import { selectNights } from "@/state/reducers/nightsReducer";

import EmptyLog from "./Log/EmptyLog";
import SleepLog from "./Log/SleepLog";
import SleepStats from "./Stats/SleepStats";

const VIEW_OPTIONS = [
    { value: "log", label: "Log" },
    { value: "stats", label: "Stats" }
];

const SleepScreen = () => {
    const view = useLocalSearchParams().view === "stats" ? "stats" : "log";
    const hasNights = useSelector((state) => selectNights(state).length > 0);
    const isListShown = view === "log" && hasNights;

    const header = (
        <>
            <TabHeader
                title="Sleep"
                action={
                    <IconButton
                        icon="add"
                        label="Add night"
                        color="onSleep"
                        background="sleep"
                        onPress={() => router.navigate("/night")}
                    />
                }
            />
            <SegmentedControl
                label="Sleep view"
                options={VIEW_OPTIONS}
                value={view}
                onChange={(value) => router.setParams({ view: value })}
            />
        </>
    );

    return (
        <Screen header={header} hasColumns isScrollable={!isListShown}>
            {view === "stats" && <SleepStats />}
            {view === "log" && (hasNights ? <SleepLog /> : <EmptyLog />)}
        </Screen>
    );
};

export default SleepScreen;
