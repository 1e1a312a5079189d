import { useSelector } from "react-redux";

import Button from "@/components/Button";
import Text from "@/components/Text";
import Screen from "@/components/layout/Screen";
import StackHeader from "@/components/layout/StackHeader";
import { DEFAULT_CARD_ORDER } from "@/domain/schemas/settingsSchema";
import { useGuardedDispatch } from "@/hooks/useGuardedDispatch";
import { updateSettings } from "@/state/reducers/settingsReducer";
import { selectCardOrder, selectHiddenCardIds } from "@/state/selectors/cardSelectors";

import CardList from "./CardList";

const CustomizeScreen = () => {
    const guardedDispatch = useGuardedDispatch();
    const cardOrder = useSelector(selectCardOrder);
    const hiddenCardIds = useSelector(selectHiddenCardIds);
    const isDefault =
        hiddenCardIds.length === 0 &&
        cardOrder.every((cardId, index) => cardId === DEFAULT_CARD_ORDER[index]);

    const saveSettings = (changes) => guardedDispatch(updateSettings(changes));

    const handleVisibilityChange = (cardId, isVisible) =>
        saveSettings({
            hiddenCards: isVisible
                ? hiddenCardIds.filter((hiddenId) => hiddenId !== cardId)
                : [...hiddenCardIds, cardId]
        });

    return (
        <Screen header={<StackHeader title="Customize" />}>
            <Text color="textSecondary">
                Drag the cards into the order you like, and switch off the ones you do not
                need.
            </Text>
            <CardList
                cardOrder={cardOrder}
                hiddenCardIds={hiddenCardIds}
                onReorder={(newOrder) => saveSettings({ cardOrder: newOrder })}
                onVisibilityChange={handleVisibilityChange}
            />
            <Button
                variant="plain"
                label="Reset to default"
                disabled={isDefault}
                onPress={() =>
                    saveSettings({ cardOrder: DEFAULT_CARD_ORDER, hiddenCards: [] })
                }
            />
        </Screen>
    );
};

export default CustomizeScreen;
