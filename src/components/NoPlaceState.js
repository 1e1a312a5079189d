import { router } from "expo-router";

import Button from "./Button";
import EmptyState from "./EmptyState";

const NoPlaceState = () => (
    <EmptyState
        icon="location"
        title="Add a place"
        message="Sunwake works out the light for any place on Earth, right on your phone."
    >
        <Button label="Choose a place" onPress={() => router.navigate("/places")} />
    </EmptyState>
);

export default NoPlaceState;
