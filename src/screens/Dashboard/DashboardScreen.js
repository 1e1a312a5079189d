import { router } from "expo-router";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import Notice from "@/components/Notice";
import SkyScreen from "@/components/layout/SkyScreen";
import FirstRunScreen from "@/screens/FirstRun/FirstRunScreen";
import { selectPlaceDate, selectSelectedPlace } from "@/state/reducers/placesReducer";
import { selectVisibleCardIds } from "@/state/selectors/cardSelectors";

import CardGrid from "./CardGrid";
import DashboardHero from "./DashboardHero";

const DashboardScreen = () => {
    const place = useSelector(selectSelectedPlace);
    const date = useSelector(selectPlaceDate);
    const cardIds = useSelector(selectVisibleCardIds);

    if (!place) return <FirstRunScreen />;

    return (
        <SkyScreen hasColumns hero={<DashboardHero place={place} />}>
            {cardIds.length > 0 ? (
                <CardGrid cardIds={cardIds} place={place} date={date} />
            ) : (
                <Notice
                    icon="eye-off-outline"
                    title="Just the sky"
                    message="All your cards are hidden."
                >
                    <Button
                        variant="tinted"
                        label="Choose cards"
                        onPress={() => router.navigate("/customize")}
                    />
                </Notice>
            )}
        </SkyScreen>
    );
};

export default DashboardScreen;
