import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import GradientCard from "@/components/GradientCard";
import Icon from "@/components/Icon";
import Text from "@/components/Text";
import Touchable from "@/components/Touchable";
import { selectPlusSummary } from "@/state/selectors/entitlementSelectors";

const PlusCard = () => {
    const summary = useSelector(selectPlusSummary);
    const detail = summary ?? "Any date, longer stats, the planner and more";

    return (
        <Touchable
            aria-label={`Sunwake Plus, ${detail}`}
            onPress={() => router.navigate("/upgrade")}
        >
            <GradientCard variant="dawn" style={styles.card}>
                <Icon name={summary ? "checkmark-circle" : "sunny"} size={30} />
                <View style={styles.texts}>
                    <Text variant="heading">Sunwake Plus</Text>
                    <Text variant="caption">{detail}</Text>
                </View>
                <Icon name="chevron-forward" size={16} />
            </GradientCard>
        </Touchable>
    );
};

const styles = StyleSheet.create({
    card: { flexDirection: "row", alignItems: "center" },
    texts: { flex: 1 }
});

export default PlusCard;
