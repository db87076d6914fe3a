import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Icon } from "@/components/common/icon/Icon";
import { adjustable } from "@/components/common/picker/adjustable";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import type { Glyph } from "@/constants/icons";
import { sizes, spacing } from "@/constants/layout";
import { clamp } from "@/domain/statistics/clamp";
import { useIsLargeText } from "@/hooks/contexts";

export type ReorderItem = { id: string; label: string; icon?: Glyph };

type Props = {
    item: ReorderItem;
    index: number;
    count: number;
    /** How many places it moves to make room for the row that is being dragged. */
    shift: number;
    /** The place that it is held over, or null once it is let go. */
    onHover: (index: number | null) => void;
    onMove: (index: number) => void;
};

const HEIGHT = sizes.button;

export function ReorderRow({
    item,
    index,
    count,
    shift,
    onHover,
    onMove,
}: Props) {
    const isLargeText = useIsLargeText();
    const [dragged, setDragged] = useState<number | null>(null);
    const placesIn = (distance: number) =>
        clamp(distance / HEIGHT, -index, count - 1 - index);
    const indexAt = (distance: number) =>
        index + Math.round(placesIn(distance));

    const drag = Gesture.Pan()
        .runOnJS(true)
        // It must start before the sheet begins to scroll.
        .minDistance(1)
        .onUpdate(({ translationY }) => {
            setDragged(placesIn(translationY));
            onHover(indexAt(translationY));
        })
        .onEnd(({ translationY }, isDropped) => {
            if (isDropped) onMove(indexAt(translationY));
        })
        .onFinalize(() => {
            setDragged(null);
            onHover(null);
        });

    return (
        <View
            style={[
                styles.row,
                dragged !== null && styles.lifted,
                { transform: [{ translateY: (dragged ?? shift) * HEIGHT }] },
            ]}
        >
            {item.icon && !isLargeText && (
                <View style={styles.icon}>
                    <Icon name={item.icon} size={20} color={colors.mint} />
                </View>
            )}
            <Text
                variant="strong"
                numberOfLines={2}
                maxScale={1.3}
                style={styles.label}
            >
                {item.label}
            </Text>
            <IconButton
                icon="arrow-collapse-up"
                size={20}
                color={colors.textSoft}
                label={`Move ${item.label} to the top`}
                disabled={index === 0}
                onPress={() => onMove(0)}
            />
            <GestureDetector gesture={drag}>
                <View
                    style={styles.handle}
                    // Its value counts from the bottom, so that "up" moves the row up.
                    {...adjustable({
                        label: `Place of ${item.label}`,
                        value: count - index,
                        valueText: `${index + 1} of ${count}`,
                        min: 1,
                        max: count,
                        onChange: value => onMove(count - value),
                    })}
                >
                    <Icon
                        name="drag-horizontal-variant"
                        color={colors.textSoft}
                    />
                </View>
            </GestureDetector>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        height: HEIGHT,
        flexDirection: "row",
        alignItems: "center",
        paddingLeft: spacing.card,
    },
    lifted: { zIndex: 1, backgroundColor: colors.line },
    icon: { marginRight: spacing.gap },
    label: { flex: 1, minWidth: 0 },
    handle: {
        width: HEIGHT,
        height: HEIGHT,
        alignItems: "center",
        justifyContent: "center",
    },
});
