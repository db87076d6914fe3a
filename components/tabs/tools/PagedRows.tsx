import type { ReactElement, ReactNode } from "react";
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

/** A long list of rows for a `fixed` screen. Rows are recycled, so they must hold no state. */
export function PagedRows<Item>({
    query,
    keyOf,
    header,
    empty,
    children,
}: Props<Item>) {
    return (
        <LongList
            tabIndex={0}
            data={query.isError ? [] : query.data}
            keyExtractor={keyOf}
            renderItem={({ item }) => (
                <View style={styles.row}>
                    <RowGroup>{children(item)}</RowGroup>
                </View>
            )}
            ListHeaderComponent={header}
            ListEmptyComponent={<Loaded query={query}>{() => empty}</Loaded>}
            onEndReached={query.loadMore}
            contentContainerStyle={styles.content}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, paddingBottom: spacing.gap },
    row: { marginBottom: spacing.sm },
});
