import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import Button from "@/components/Button";
import IconButton from "@/components/IconButton";
import ListGroup from "@/components/ListGroup";
import ListRow from "@/components/ListRow";
import PlaceSkyCard from "@/components/places/PlaceSkyCard";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { useLayout } from "@/hooks/useLayout";
import { useServices } from "@/hooks/useServices";
import { deletePlace, selectSelectedPlace } from "@/state/reducers/placesReducer";
import { SPACING } from "@/theme/metrics";

import SearchMessage from "./SearchMessage";

const CELL_PADDING = SPACING.md / 2;

const SavedPlaces = ({ places, onSelect, onEnterCoordinates }) => {
    const dispatch = useGuardedDispatch();
    const selectedPlace = useSelector(selectSelectedPlace);
    const { dialogs } = useServices();
    const { isWide } = useLayout();

    const handleDeletePress = async (place) => {
        const isConfirmed = await dialogs.requestConfirmation({
            title: `Delete ${place.name}?`,
            message: "Your sleep log is not affected.",
            confirmLabel: "Delete",
            isDestructive: true
        });

        if (isConfirmed) {
            dispatch(
                deletePlace(place.id),
                "That could not be deleted. Please try again."
            );
        }
    };

    if (places.length === 0) {
        return (
            <SearchMessage
                icon="location"
                title="Where is your sky?"
                message="Search for your city or town. Sunwake never asks for your location."
            >
                <Button
                    variant="tinted"
                    label="Enter coordinates"
                    onPress={onEnterCoordinates}
                />
            </SearchMessage>
        );
    }

    return (
        <>
            <View role="radiogroup" aria-label="Saved places" style={styles.grid}>
                {places.map((place) => (
                    <View key={place.id} style={[styles.cell, isWide && styles.halfCell]}>
                        <PlaceSkyCard
                            place={place}
                            isSelected={place.id === selectedPlace?.id}
                            onPress={() => onSelect(place)}
                            action={
                                <IconButton
                                    icon="trash-outline"
                                    label={`Delete ${place.name}`}
                                    size={18}
                                    color="text"
                                    onPress={() => handleDeletePress(place)}
                                />
                            }
                        />
                    </View>
                ))}
            </View>
            <ListGroup>
                <ListRow
                    icon="compass-outline"
                    title="Enter coordinates"
                    subtitle="For a cabin, a summit or the sea"
                    onPress={onEnterCoordinates}
                />
            </ListGroup>
        </>
    );
};

const styles = StyleSheet.create({
    grid: { flexDirection: "row", flexWrap: "wrap", margin: -CELL_PADDING },
    cell: { width: "100%", padding: CELL_PADDING },
    halfCell: { width: "50%" }
});

export default SavedPlaces;
