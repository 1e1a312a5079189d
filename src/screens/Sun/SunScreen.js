import { useSelector } from "react-redux";

import NoPlaceState from "@/components/NoPlaceState";
import Screen from "@/components/layout/Screen";
import TabHeader from "@/components/layout/TabHeader";
import { selectSelectedPlace } from "@/state/reducers/placesReducer";

import SunDetail from "./SunDetail";

const SunScreen = () => {
    const place = useSelector(selectSelectedPlace);

    if (place) return <SunDetail place={place} />;

    return (
        <Screen header={<TabHeader title="Sun" />}>
            <NoPlaceState />
        </Screen>
    );
};

export default SunScreen;
