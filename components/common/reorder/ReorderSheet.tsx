import { useState } from "react";
import { StyleSheet, View } from "react-native";
import type { Context } from "@/actions/context";
import { Button } from "@/components/common/buttons/Button";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Problem } from "@/components/common/text/Problem";
import { colors } from "@/constants/colors";
import { radius } from "@/constants/layout";
import { withItemMoved } from "@/domain/lists/order";
import { useAction } from "@/hooks/actions/useAction";
import { useAnnounce } from "@/hooks/phone/useAnnounce";
import { type ReorderItem, ReorderRow } from "./ReorderRow";

type Props = {
    title: string;
    items: ReorderItem[];
    /** Stores the ids in their new order. */
    action: (context: Context<"clock">, ids: string[]) => Promise<void>;
    onClose: () => void;
};

type Drag = { from: number; to: number };

/** Puts a list in order by dragging, with a screen reader's swipes, or with the arrow keys. */
export function ReorderSheet({ title, items, action, onClose }: Props) {
    const [order, setOrder] = useState(items);
    const [drag, setDrag] = useState<Drag | null>(null);
    const [lastMove, setLastMove] = useState<string | null>(null);
    const saving = useAction(action, { inline: true, onDone: onClose });
    const preview = drag ? withItemMoved(order, drag.from, drag.to) : order;
    useAnnounce(lastMove);

    function hover(from: number, to: number | null) {
        setDrag(last => {
            if (to === null) return null;
            return last?.to === to ? last : { from, to };
        });
    }

    return (
        <Sheet
            title={title}
            footer={
                <>
                    <Problem center message={saving.problem} />
                    <Button
                        label="Save order"
                        onPress={() => saving.run(order.map(({ id }) => id))}
                    />
                </>
            }
            onClose={onClose}
        >
            <View style={styles.card}>
                {order.map((item, index) => (
                    <ReorderRow
                        key={item.id}
                        item={item}
                        index={index}
                        count={order.length}
                        shift={preview.indexOf(item) - index}
                        onHover={to => hover(index, to)}
                        onMove={to => {
                            setOrder(withItemMoved(order, index, to));
                            setLastMove(
                                `${item.label} is now ${to + 1} of ${order.length}`
                            );
                        }}
                    />
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    card: {
        overflow: "hidden",
        borderRadius: radius.card,
        backgroundColor: colors.card,
    },
});
