import { isValidElement, type ReactElement, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { radius, sizes, spacing } from "@/constants/layout";
import { SearchedList } from "./SearchedList";

type Props<Item> = {
    /** An element among them is a heading, which needs a `key`. A new card starts after it. */
    items: (Item | ReactElement)[];
    search?: string;
    keyOf: (item: Item) => string;
    /** Shown above the rows while the search is empty. */
    note: string | ReactElement;
    empty?: ReactElement;
    children: (item: Item) => ReactNode;
};

/** A `RowGroup` of any length, for a `fixed` screen. Rows are recycled, so they must hold no state. */
export function RowList<Item>({
    items,
    search = "",
    keyOf,
    note,
    empty,
    children,
}: Props<Item>) {
    const isRow = (item: Item | ReactElement | undefined): item is Item =>
        item !== undefined && !isValidElement(item);
    return (
        <SearchedList
            search={search}
            data={items}
            keyExtractor={item => (isRow(item) ? keyOf(item) : `${item.key}`)}
            getItemType={item => (isRow(item) ? "row" : "heading")}
            renderItem={({ item, index }) =>
                isRow(item) ? (
                    <View
                        style={[
                            styles.row,
                            !isRow(items[index - 1]) && styles.first,
                            !isRow(items[index + 1]) && styles.last,
                        ]}
                    >
                        {children(item)}
                    </View>
                ) : (
                    <View style={styles.heading}>{item}</View>
                )
            }
            ListHeaderComponent={
                search ? null : (
                    <View style={styles.note}>
                        {typeof note === "string" ? (
                            <Text variant="small" soft>
                                {note}
                            </Text>
                        ) : (
                            note
                        )}
                    </View>
                )
            }
            ListEmptyComponent={empty}
        />
    );
}

const styles = StyleSheet.create({
    note: { gap: spacing.gap, paddingBottom: spacing.gap },
    heading: { minHeight: sizes.header, justifyContent: "center" },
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
