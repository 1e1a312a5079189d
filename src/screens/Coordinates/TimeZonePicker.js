import { useDeferredValue, useMemo, useState } from "react";
import { FlatList, Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "@/components/Button";
import Divider from "@/components/Divider";
import EmptyState from "@/components/EmptyState";
import ListRow from "@/components/ListRow";
import Text from "@/components/Text";
import Screen from "@/components/layout/Screen";
import SearchField from "@/components/places/SearchField";
import { searchTimeZones } from "@/domain/places/timeZoneSearch";
import { useContentStyle } from "@/hooks/useContentStyle";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { SPACING } from "@/theme/metrics";
import { formatTimeZoneName } from "@/utils/formatTime";

/** A full-screen list of time zones that is open for as long as it is rendered. */
const TimeZonePicker = ({ selectedTimeZone, onSelect, onClose }) => {
    const insets = useSafeAreaInsets();
    const contentStyle = useContentStyle();
    const isReducedMotion = useReducedMotion();
    const [query, setQuery] = useState("");
    const deferredQuery = useDeferredValue(query);
    const zones = useMemo(
        () => searchTimeZones(deferredQuery, selectedTimeZone),
        [deferredQuery, selectedTimeZone]
    );

    const renderZone = ({ item: { name, description, isSelected } }) => (
        <ListRow
            role="radio"
            aria-checked={isSelected}
            title={formatTimeZoneName(name)}
            subtitle={description}
            accessoryIcon={isSelected ? "checkmark-circle" : null}
            onPress={() => onSelect(name)}
        />
    );

    return (
        <Modal
            statusBarTranslucent
            navigationBarTranslucent
            supportedOrientations={["portrait", "landscape"]}
            animationType={isReducedMotion ? "none" : "slide"}
            onRequestClose={onClose}
        >
            <Screen
                isScrollable={false}
                header={
                    <>
                        <View style={styles.titleRow}>
                            <Text role="heading" variant="value" style={styles.title}>
                                Time zone
                            </Text>
                            <Button variant="plain" label="Cancel" onPress={onClose} />
                        </View>
                        <SearchField
                            label="City or country"
                            value={query}
                            onChangeText={setQuery}
                        />
                    </>
                }
            >
                <FlatList
                    data={zones}
                    keyExtractor={({ name }) => name}
                    renderItem={renderZone}
                    initialNumToRender={14}
                    ItemSeparatorComponent={Divider}
                    ListEmptyComponent={
                        <EmptyState
                            icon="time"
                            sky="dusk"
                            title="No time zones found"
                            message="Try the country or a city nearby."
                        />
                    }
                    keyboardShouldPersistTaps="handled"
                    contentContainerStyle={[
                        contentStyle,
                        { paddingBottom: insets.bottom }
                    ]}
                />
            </Screen>
        </Modal>
    );
};

const styles = StyleSheet.create({
    titleRow: { flexDirection: "row", alignItems: "center", marginRight: -SPACING.md },
    title: { flex: 1 }
});

export default TimeZonePicker;
