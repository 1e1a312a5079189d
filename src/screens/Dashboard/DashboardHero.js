import { router } from "expo-router";
import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import { useSelector } from "react-redux";

import Figure from "@/components/Figure";
import PlaceTimeNote from "@/components/PlaceTimeNote";
import Text from "@/components/Text";
import HourAxis from "@/components/sky/HourAxis";
import SkyButton from "@/components/sky/SkyButton";
import SkyHero from "@/components/sky/SkyHero";
import { toProgress } from "@/domain/sun/sunTimeline";
import { useLayout } from "@/hooks/useLayout";
import { useProgressTransition } from "@/hooks/useProgressTransition";
import { useSunPath } from "@/hooks/useSunPath";
import { selectCurrentTime } from "@/state/reducers/clockReducer";
import { selectPlaceDate } from "@/state/reducers/placesReducer";
import { selectHour24 } from "@/state/reducers/settingsReducer";
import { SPACING } from "@/theme/metrics";

import { describeSky } from "./describeSky";

const DashboardHero = ({ place }) => {
    const now = useSelector(selectCurrentTime);
    const date = useSelector(selectPlaceDate);
    const hour24 = useSelector(selectHour24);
    const { isWide } = useLayout();
    const sunPath = useSunPath(place, date);
    const { label, countdown, note } = useMemo(
        () => describeSky(place, now, hour24),
        [place, now, hour24]
    );
    const clockProgress = toProgress(sunPath, now);
    const progress = useSharedValue(clockProgress);

    useProgressTransition(progress, clockProgress, date);

    return (
        <SkyHero
            altitudes={sunPath.altitudes}
            progress={progress}
            axis={isWide && <HourAxis date={date} timeZone={place.timeZone} />}
        >
            <View style={styles.toolbar}>
                <View style={styles.placeArea}>
                    <SkyButton
                        label={`${place.name}, change place`}
                        text={place.name}
                        trailingIcon="chevron-down"
                        onPress={() => router.navigate("/places")}
                    />
                </View>
                <SkyButton
                    label="Customize"
                    icon="options-outline"
                    onPress={() => router.navigate("/customize")}
                />
                <SkyButton
                    label="Settings"
                    icon="settings-outline"
                    onPress={() => router.navigate("/settings")}
                />
            </View>
            <View accessible style={styles.summary}>
                <View style={styles.labels}>
                    <Text variant="bodyStrong">{label}</Text>
                    <PlaceTimeNote place={place} />
                </View>
                <Figure variant="display">{countdown}</Figure>
                <Text>{note}</Text>
            </View>
        </SkyHero>
    );
};

const styles = StyleSheet.create({
    toolbar: { flexDirection: "row", gap: SPACING.sm },
    placeArea: { flex: 1, flexDirection: "row" },
    summary: { paddingHorizontal: SPACING.xs },
    labels: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        justifyContent: "space-between"
    }
});

export default DashboardHero;
