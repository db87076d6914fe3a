import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

const NEAR_THE_END = 60;

/**
 * Props that keep a list's end in view as it grows and as the keyboard opens.
 * It lets go when the user scrolls back, until `latestSend` changes.
 */
export function useFollowEnd<Item>(latestSend: unknown) {
    const ref = useRef<FlashListRef<Item>>(null);
    const isFollowing = useRef(true);
    const lastOffset = useRef(0);

    useEffect(() => {
        isFollowing.current = true;
    }, [latestSend]);

    function follow() {
        if (isFollowing.current)
            ref.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
    }

    function onScroll({
        nativeEvent,
    }: NativeSyntheticEvent<NativeScrollEvent>) {
        const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
        const below =
            contentSize.height - layoutMeasurement.height - contentOffset.y;
        if (below < NEAR_THE_END) isFollowing.current = true;
        else if (contentOffset.y < lastOffset.current)
            isFollowing.current = false;
        lastOffset.current = contentOffset.y;
    }

    return { ref, onScroll, onContentSizeChange: follow, onLayout: follow };
}
