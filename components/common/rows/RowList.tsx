import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { colors } from "../../../constants/colors";
import { radius, spacing } from "../../../constants/layout";
import { Text } from "../text/Text";

type Props<Item> = {
    items: Item[];
    keyOf: (item: Item) => string;
    /** Stands above the card, and scrolls away with it. */
    note: string;
    empty: FlashListProps<Item>["ListEmptyComponent"];
    children: (item: Item) => ReactNode;
};

/** A `RowGroup` of any length, for a `fixed` screen. Rows are recycled, so they must hold no state. */
export function RowList<Item>({
    items,
    keyOf,
    note,
    empty,
    children,
}: Props<Item>) {
    return (
        <FlashList
            data={items}
            keyExtractor={keyOf}
            renderItem={({ item, index }) => (
                <View
                    style={[
                        styles.row,
                        index === 0 && styles.first,
                        index === items.length - 1 && styles.last,
                    ]}
                >
                    {children(item)}
                </View>
            )}
            ListHeaderComponent={
                <Text variant="small" soft style={styles.note}>
                    {note}
                </Text>
            }
            ListEmptyComponent={empty}
            maintainVisibleContentPosition={{ disabled: true }}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            showsVerticalScrollIndicator={false}
        />
    );
}

const styles = StyleSheet.create({
    note: { paddingBottom: spacing.gap },
    row: {
        borderTopWidth: 1,
        borderTopColor: colors.raised,
        backgroundColor: colors.card,
    },
    first: {
        borderTopWidth: 0,
        borderTopLeftRadius: radius.card,
        borderTopRightRadius: radius.card,
    },
    last: {
        marginBottom: spacing.gutter,
        borderBottomLeftRadius: radius.card,
        borderBottomRightRadius: radius.card,
    },
});
