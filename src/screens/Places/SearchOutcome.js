import Button from "@/components/Button";
import CityList from "@/components/places/CityList";

import SearchMessage from "./SearchMessage";

/** Shows any outcome of usePlaceSearch but the idle one. */
const SearchOutcome = ({ outcome, onSelect, onCancel, onRetry, onEnterCoordinates }) => {
    if (outcome.status === "slow") {
        return (
            <SearchMessage icon="search" sky="day" title="Searching…">
                <Button variant="tinted" label="Cancel" onPress={onCancel} />
            </SearchMessage>
        );
    }

    if (outcome.status === "unavailable") {
        return (
            <SearchMessage
                icon="cloud-offline"
                sky="night"
                title="No connection"
                message="Search needs a connection; enter coordinates instead."
            >
                <Button label="Enter coordinates" onPress={onEnterCoordinates} />
                <Button variant="plain" label="Try again" onPress={onRetry} />
            </SearchMessage>
        );
    }

    if (outcome.status === "noMatch") {
        return (
            <SearchMessage
                icon="map"
                sky="dusk"
                title="No places found"
                message="Try the nearest larger town. Its sun times are almost the same."
            >
                <Button label="Enter coordinates" onPress={onEnterCoordinates} />
            </SearchMessage>
        );
    }

    return (
        <>
            <CityList
                cities={outcome.cities}
                footer="Cities from GeoNames (CC BY 4.0). Time zone boundaries © OpenStreetMap contributors (ODbL)."
                onSelect={onSelect}
            />
            <Button
                variant="plain"
                label="Enter coordinates"
                onPress={onEnterCoordinates}
            />
        </>
    );
};

export default SearchOutcome;
