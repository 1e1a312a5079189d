import { router, useNavigation } from "expo-router";
import { Keyboard } from "react-native";
import { useSelector } from "react-redux";

import Screen from "@/components/layout/Screen";
import StackHeader from "@/components/layout/StackHeader";
import SearchField from "@/components/places/SearchField";
import { useGoBack } from "@/hooks/useGoBack";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { addPlace, choosePlace, selectPlaces } from "@/state/reducers/placesReducer";

import SavedPlaces from "./SavedPlaces";
import SearchOutcome from "./SearchOutcome";
import { usePlaceSearch } from "./usePlaceSearch";

const PlacesScreen = () => {
    const dispatch = useGuardedDispatch();
    const goBack = useGoBack();
    const navigation = useNavigation();
    const places = useSelector(selectPlaces);
    const { query, outcome, isSearching, startSearch } = usePlaceSearch();

    const saveAndClose = async (thunk) => {
        // After a double tap the screen has closed already.
        if ((await dispatch(thunk)) && navigation.isFocused()) goBack();
    };

    const openCoordinateForm = () => {
        Keyboard.dismiss();
        router.navigate({
            pathname: "/places/coordinates",
            params: { name: query.trim() }
        });
    };

    return (
        <Screen
            hasColumns
            header={
                <>
                    <StackHeader title="Places" />
                    <SearchField
                        label="Search for a city"
                        value={query}
                        isBusy={isSearching}
                        autoFocus={places.length === 0}
                        onChangeText={startSearch}
                        onSubmitEditing={() => startSearch(query)}
                    />
                </>
            }
        >
            {outcome.status === "idle" ? (
                <SavedPlaces
                    places={places}
                    onSelect={(place) => saveAndClose(choosePlace(place.id))}
                    onEnterCoordinates={openCoordinateForm}
                />
            ) : (
                <SearchOutcome
                    outcome={outcome}
                    onSelect={(city) => saveAndClose(addPlace(city))}
                    onCancel={() => startSearch("")}
                    onRetry={() => startSearch(query)}
                    onEnterCoordinates={openCoordinateForm}
                />
            )}
        </Screen>
    );
};

export default PlacesScreen;
