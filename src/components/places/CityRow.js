import { StyleSheet, View } from "react-native";

import { SPACING } from "@/theme/metrics";
import { formatArea, formatLocation } from "@/utils/formatPlace";

import Icon from "../Icon";
import Text from "../Text";
import Touchable from "../Touchable";

/** A geocoder result as a row of a ListGroup. */
const CityRow = ({ city, onPress }) => (
    <Touchable
        aria-label={`${city.name}, ${formatArea(city)}, ${formatLocation(city)}`}
        onPress={onPress}
        style={styles.row}
    >
        <Icon name="location-outline" color="accent" />
        <View style={styles.texts}>
            <View style={styles.titles}>
                <Text variant="heading" style={styles.title}>
                    {city.name}
                </Text>
                <Text color="textSecondary" style={styles.title}>
                    {formatArea(city)}
                </Text>
            </View>
            <Text variant="caption" color="textSecondary">
                {formatLocation(city)}
            </Text>
        </View>
    </Touchable>
);

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACING.md,
        paddingVertical: SPACING.md
    },
    texts: { flex: 1, gap: 2 },
    titles: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "baseline",
        columnGap: SPACING.sm
    },
    title: { maxWidth: "100%" }
});

export default CityRow;
