import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { SearchedList } from "./SearchedList";

type Props<Item> = {
    items: Item[];
    search: string;
    keyOf: (item: Item) => string;
    /** Stands above the card until there is a search. */
    note: string;
    empty: ReactElement;
    children: (item: Item) => ReactNode;
};

/** A `RowGroup` of any length, for a `fixed` screen. Rows are recycled, so they must hold no state. */
export function RowList<Item>({
    items,
    search,
    keyOf,
    note,
    empty,
    children,
}: Props<Item>) {
    return (
        <SearchedList
            search={search}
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
                search ? null : (
                    <Text variant="small" soft style={styles.note}>
                        {note}
                    </Text>
                )
            }
            ListEmptyComponent={empty}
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
