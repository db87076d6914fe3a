import { type ReactElement, type ReactNode, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import { LongList } from "@/components/common/rows/LongList";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Loaded } from "@/components/common/states/Loaded";
import { spacing } from "@/constants/layout";

type Props<Item> = {
    query: { data: Item[] | undefined; isError: boolean; loadMore(): void };
    keyOf: (item: Item) => string;
    header?: ReactElement;
    empty: ReactNode;
    children: (item: Item) => ReactNode;
};

const FIRST_ROWS = 4;

/** A long list of rows for a `fixed` screen. Rows are recycled, so they must hold no state. */
export function PagedRows<Item>({
    query,
    keyOf,
    header,
    empty,
    children,
}: Props<Item>) {
    // These rows are short, and the list would draw a whole screenful before its
    // first frame. So the first few are shown, and the rest follow.
    const showsAll = useDeferredValue(Boolean(query.data), false);
    const rows = showsAll ? query.data : query.data?.slice(0, FIRST_ROWS);
    return (
        <LongList
            tabIndex={0}
            data={query.isError ? [] : rows}
            keyExtractor={keyOf}
            renderItem={({ item }) => (
                <View style={styles.row}>
                    <RowGroup>{children(item)}</RowGroup>
                </View>
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
            onEndReached={showsAll ? query.loadMore : undefined}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: spacing.gap },
    row: { marginBottom: spacing.sm },
});
