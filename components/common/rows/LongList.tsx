import {
    FlashList,
    type FlashListProps,
    type FlashListRef,
} from "@shopify/flash-list";
import type { Ref } from "react";
import { Platform } from "react-native";
import { OrderedCell } from "./OrderedCell";

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** Phones read rows by where they stand, and a browser by their order in the page. */
const CELL = Platform.OS === "web" ? OrderedCell : undefined;

/** The app's `FlashList`. Rows are recycled, so they must hold no state. */
export function LongList<Item>(props: Props<Item>) {
    return (
        <FlashList
            CellRendererComponent={CELL}
            maintainVisibleContentPosition={{ disabled: true }}
            showsVerticalScrollIndicator={false}
            {...props}
        />
    );
}
