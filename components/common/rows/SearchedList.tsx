import { useScrollToTop } from "@react-navigation/native";
import type { FlashListProps, FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { spacing } from "@/constants/layout";
import { LongList } from "./LongList";

type Props<Item> = FlashListProps<Item> & { search: string };

/** A list under a search field. Each new search starts at its first match. */
export function SearchedList<Item>({
    search,
    onEndReached,
    ...props
}: Props<Item>) {
    const list = useRef<FlashListRef<Item>>(null);
    useScrollToTop(list);
    useEffect(() => list.current?.scrollToTop(), [search]);

    return (
        <View style={styles.fill}>
            <LongList
                ref={list}
                keyboardShouldPersistTaps="handled"
                onScrollBeginDrag={Keyboard.dismiss}
                contentContainerStyle={styles.content}
                onEndReached={() => {
                    // Hidden rows have no height, so a hidden list would read every page.
                    if (list.current?.getWindowSize().height) onEndReached?.();
                }}
                {...props}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
    content: { flexGrow: 1, paddingBottom: spacing.gap },
});
