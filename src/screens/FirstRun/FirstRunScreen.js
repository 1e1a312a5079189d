import NoPlaceState from "@/components/NoPlaceState";
import Screen from "@/components/layout/Screen";

const FirstRunScreen = () => (
    <Screen>
        <NoPlaceState />
    </Screen>
);

export default FirstRunScreen;
