import { useIsFocused, useScrollToTop } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { FlatList, type FlatListProps, Keyboard } from "react-native";

type Props<Item> = FlatListProps<Item> & {
    /** The list goes back to its top when this changes. */
    filter: string;
};

/** About a screenful of cards. */
const FIRST_ROWS = 5;
const SCREENS_KEPT = 7;

/**
 * The list that fills a tab. A preloaded tab has no size, so FlashList could draw
 * nothing there. A `FlatList` has its first rows ready before the tab is shown.
 */
export function TabList<Item>({ filter, onEndReached, ...props }: Props<Item>) {
    const list = useRef<FlatList<Item>>(null);
    const isFocused = useIsFocused();
    useScrollToTop(list);
    const shownFilter = useRef(filter);
    useEffect(() => {
        if (shownFilter.current === filter) return;
        shownFilter.current = filter;
        list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [filter]);

    return (
        <FlatList
            ref={list}
            initialNumToRender={FIRST_ROWS}
            maxToRenderPerBatch={FIRST_ROWS}
            windowSize={SCREENS_KEPT}
            keyboardShouldPersistTaps="handled"
            onScrollBeginDrag={Keyboard.dismiss}
            showsVerticalScrollIndicator={false}
            // Hidden rows have no height, so a hidden list would read every page.
            onEndReached={isFocused ? onEndReached : undefined}
            onEndReachedThreshold={1}
            {...props}
        />
    );
}
