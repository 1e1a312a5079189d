import { FlatList, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useSelector } from "react-redux";

import { useContentStyle } from "@/hooks/useContentStyle";
import { useLayout } from "@/hooks/useLayout";
import { selectNights } from "@/state/reducers/nightsReducer";
import { selectLogRowReader } from "@/state/selectors/nightSelectors";
import { SPACING } from "@/theme/metrics";

import LightLegendCard from "../LightLegendCard";
import LatestNightCard from "./LatestNightCard";
import LogItem from "./LogItem";
import LogPrompts from "./LogPrompts";

// In viewport heights. The default of 21 would keep about 200 bars mounted.
const RENDER_WINDOW_SIZE = 7;

const SleepLog = () => {
    const nights = useSelector(selectNights);
    const readLogRow = useSelector(selectLogRowReader);
    const contentStyle = useContentStyle(true);
    const { isWide } = useLayout();
    const bottomStyle = { paddingBottom: useSafeAreaInsets().bottom + SPACING.xs };

    const list = (
        <FlatList
            data={nights}
            renderItem={({ index }) => <LogItem {...readLogRow(index)} />}
            ListHeaderComponent={isWide ? null : LogPrompts}
            windowSize={RENDER_WINDOW_SIZE}
            style={styles.fill}
            contentContainerStyle={[!isWide && contentStyle, bottomStyle]}
        />
    );

    if (!isWide) return list;
    return (
        <View style={[contentStyle, styles.columns]}>
            <ScrollView style={styles.fill} contentContainerStyle={bottomStyle}>
                <LogPrompts />
                <LatestNightCard />
                <LightLegendCard />
            </ScrollView>
            {list}
        </View>
    );
};

const styles = StyleSheet.create({
    fill: { flex: 1 },
    columns: { flex: 1, flexDirection: "row", gap: SPACING.md }
});

export default SleepLog;
