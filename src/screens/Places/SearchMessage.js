import { View } from "react-native";

import EmptyState from "@/components/EmptyState";

/** An EmptyState that stays at the top, so that the keyboard neither hides nor moves it. */
const SearchMessage = (stateProps) => (
    <View aria-live="polite">
        <EmptyState {...stateProps} />
    </View>
);

export default SearchMessage;
