import { router, useLocalSearchParams, useNavigation } from "expo-router";
import { useState } from "react";
import { Keyboard } from "react-native";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import Notice from "@/components/Notice";
import Columns from "@/components/layout/Columns";
import Screen from "@/components/layout/Screen";
import StackHeader from "@/components/layout/StackHeader";
import PlaceSkyCard from "@/components/places/PlaceSkyCard";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { selectDeviceTimeZone } from "@/state/reducers/clockReducer";
import { addPlace } from "@/state/reducers/placesReducer";

import CoordinateField from "./CoordinateField";
import NameField, { MAX_NAME_LENGTH } from "./NameField";
import TimeZoneField from "./TimeZoneField";
import TimeZoneWarning from "./TimeZoneWarning";
import { usePlaceForm } from "./usePlaceForm";

const PLACES_ROUTE_NAME = "places/index";

const CoordinatesScreen = () => {
    const { name: nameParameter = "" } = useLocalSearchParams();
    const navigation = useNavigation();
    const dispatch = useGuardedDispatch();
    const deviceTimeZone = useSelector(selectDeviceTimeZone);
    const form = usePlaceForm({
        name: String(nameParameter).slice(0, MAX_NAME_LENGTH),
        lat: "",
        lng: "",
        timeZone: deviceTimeZone
    });
    const [isSuggesting, setIsSuggesting] = useState(true);
    const leaveScreen = useDiscardGuard(form.hasChanges);

    /** Closes the form and Places below it, which a deep link to the form does not open. */
    const closePlaceScreens = () => {
        const { routes, index } = navigation.getState();

        router.dismiss(routes[index - 1]?.name === PLACES_ROUTE_NAME ? 2 : 1);
    };

    const handleCitySelect = (city) => {
        Keyboard.dismiss();
        setIsSuggesting(false);
        form.fillFromCity(city);
    };

    const handleSavePress = async () => {
        const place = form.validateForm();

        // The keyboard would cover the errors of the lower fields.
        Keyboard.dismiss();
        if (place && (await dispatch(addPlace(place))) && navigation.isFocused()) {
            leaveScreen(closePlaceScreens);
        }
    };

    return (
        <Screen
            hasColumns
            header={<StackHeader title="New place" />}
            footer={<Button label="Save place" onPress={handleSavePress} />}
        >
            <Columns
                left={
                    <>
                        <NameField
                            {...form.getFieldProps("name")}
                            isSuggesting={isSuggesting}
                            onFocus={() => setIsSuggesting(true)}
                            onCitySelect={handleCitySelect}
                        />
                        {["lat", "lng"].map((axis) => (
                            <CoordinateField
                                key={axis}
                                axis={axis}
                                {...form.getFieldProps(axis)}
                                onFocus={() => setIsSuggesting(false)}
                            />
                        ))}
                        <TimeZoneField {...form.getFieldProps("timeZone")} />
                    </>
                }
                right={
                    form.location ? (
                        <>
                            <TimeZoneWarning location={form.location} />
                            <PlaceSkyCard
                                place={form.location}
                                name={form.values.name.trim() || "New place"}
                            />
                        </>
                    ) : (
                        <Notice
                            icon="map-outline"
                            title="Finding your coordinates"
                            message="Touch and hold the spot in a maps app, then paste both numbers into Latitude. Two decimals are enough."
                        />
                    )
                }
            />
        </Screen>
    );
};

export default CoordinatesScreen;
