import { useMemo } from "react";
import { useSelector } from "react-redux";

import { findLightPlace } from "@/domain/sleep/nightLight";
import { selectPlaces, selectSelectedPlace } from "@/state/reducers/placesReducer";

/** Returns the place whose light is drawn behind night, or null for a plain track. */
export const useLightPlace = (night) => {
    const selectedPlace = useSelector(selectSelectedPlace);
    const places = useSelector(selectPlaces);

    return useMemo(
        () => findLightPlace(night, selectedPlace, places),
        [night, selectedPlace, places]
    );
};
