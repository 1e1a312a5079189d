import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
    clamp,
    useAnimatedStyle,
    useSharedValue,
    withTiming
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import Icon from "@/components/Icon";
import SwitchRow from "@/components/SwitchRow";
import { useLayout } from "@/hooks/useLayout";
import { useReducedMotion } from "@/hooks/useReducedMotion";
import { useTheme } from "@/hooks/useTheme";
import { CARD_DEFINITIONS } from "@/screens/Dashboard/cardDefinitions";
import { BUTTON_HEIGHT, RADIUS, SPACING } from "@/theme/metrics";

const SHIFT_DURATION_MS = 180;
const MOVE_ACTIONS = [
    { name: "moveUp", label: "Move up" },
    { name: "moveDown", label: "Move down" }
];

const moveCard = (cardOrder, cardId, targetIndex) => {
    "worklet";
    const newOrder = cardOrder.filter((otherId) => otherId !== cardId);

    newOrder.splice(Math.max(0, targetIndex), 0, cardId);
    return newOrder;
};

const CardRow = ({
    cardId,
    cardOrder,
    displayedOrder,
    height,
    isVisible,
    onReorder,
    onVisibilityChange
}) => {
    const theme = useTheme();
    const { isLargeText } = useLayout();
    const isReducedMotion = useReducedMotion();
    const { name, icon } = CARD_DEFINITIONS[cardId];
    const index = cardOrder.indexOf(cardId);
    const rowStride = height + SPACING.sm;
    // The row's top while it is dragged, otherwise null.
    const dragY = useSharedValue(null);

    const dragGesture = Gesture.Pan()
        .withTestId(`drag-${cardId}`)
        .minDistance(0)
        .onUpdate(({ translationY }) => {
            const y = clamp(
                index * rowStride + translationY,
                0,
                (cardOrder.length - 1) * rowStride
            );
            const targetIndex = Math.round(y / rowStride);

            dragY.set(y);
            if (displayedOrder.get()[targetIndex] !== cardId) {
                displayedOrder.set(moveCard(cardOrder, cardId, targetIndex));
            }
        })
        .onEnd((_, isCompleted) => {
            dragY.set(null);
            if (isCompleted) scheduleOnRN(onReorder, displayedOrder.get());
            else displayedOrder.set(cardOrder);
        });

    const positionStyle = useAnimatedStyle(() => {
        const restingY = displayedOrder.get().indexOf(cardId) * rowStride;
        const duration = isReducedMotion ? 0 : SHIFT_DURATION_MS;
        const isDragged = dragY.get() !== null;

        return {
            zIndex: isDragged ? 1 : 0,
            borderColor: isDragged ? theme.accent : theme.surface,
            transform: [{ translateY: dragY.get() ?? withTiming(restingY, { duration }) }]
        };
    });

    const handleAction = ({ nativeEvent }) =>
        onReorder(
            moveCard(
                cardOrder,
                cardId,
                index + (nativeEvent.actionName === "moveUp" ? -1 : 1)
            )
        );

    return (
        <Animated.View
            style={[
                styles.row,
                { height, backgroundColor: theme.surface },
                positionStyle
            ]}
        >
            <GestureDetector gesture={dragGesture}>
                <View
                    aria-hidden
                    collapsable={false}
                    testID={`handle-${cardId}`}
                    style={styles.handle}
                >
                    <Icon name="reorder-three" size={24} color="textSecondary" />
                </View>
            </GestureDetector>
            <View style={styles.content}>
                <SwitchRow
                    title={name}
                    icon={isLargeText ? undefined : icon}
                    iconColor={isVisible ? "accent" : "textSecondary"}
                    isOn={isVisible}
                    onChange={onVisibilityChange}
                    accessibilityHint={`Position ${index + 1} of ${cardOrder.length}`}
                    accessibilityActions={MOVE_ACTIONS}
                    onAccessibilityAction={handleAction}
                />
            </View>
        </Animated.View>
    );
};

const styles = StyleSheet.create({
    row: {
        position: "absolute",
        left: 0,
        right: 0,
        flexDirection: "row",
        paddingRight: SPACING.lg,
        borderWidth: 1,
        borderRadius: RADIUS.lg
    },
    handle: { width: BUTTON_HEIGHT, alignItems: "center", justifyContent: "center" },
    content: { flex: 1, justifyContent: "center" }
});

export default CardRow;
