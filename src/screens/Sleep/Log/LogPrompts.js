import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { useSelector } from "react-redux";

import Notice from "@/components/Notice";
import { selectPlaces } from "@/state/reducers/placesReducer";
import { SPACING } from "@/theme/metrics";

import UsualTimesCard from "./UsualTimesCard";

const LogPrompts = () => {
    const hasPlaces = useSelector(selectPlaces).length > 0;

    return (
        <>
            <UsualTimesCard style={styles.prompt} />
            {!hasPlaces && (
                <Notice
                    icon="sunny-outline"
                    title="See your nights on daylight"
                    message="Add a place, and each night shows its dusk and dawn."
                    onPress={() => router.navigate("/places")}
                    style={styles.prompt}
                />
            )}
        </>
    );
};

const styles = StyleSheet.create({
    prompt: { marginBottom: SPACING.md }
});

export default LogPrompts;
