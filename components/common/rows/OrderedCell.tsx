import { type Ref, useImperativeHandle, useLayoutEffect, useRef } from "react";
import { View, type ViewProps } from "react-native";

type Props = ViewProps & { index: number; ref?: Ref<View | null> };

/** The index of each cell that has taken its place. These are always in order. */
const placed = new WeakMap<Element, number>();

/** A cell that is in order already is left alone, since a move would take its focus. */
function place(cell: Element, index: number) {
    const cells = Array.from(cell.parentElement?.children ?? []);
    const indexOf = (other: Element) => placed.get(other) ?? index;
    const previous = cells.findLast(other => indexOf(other) < index);
    const next = cells.find(other => indexOf(other) > index);
    const at = cells.indexOf(cell);
    if (previous && cells.indexOf(previous) > at) previous.after(cell);
    else if (next && cells.indexOf(next) < at) next.before(cell);
    placed.set(cell, index);
}

/**
 * A `FlashList` cell for a browser. A recycled cell is drawn somewhere new but
 * keeps its old place in the page, which screen readers and the Tab key follow.
 * This one moves there too.
 */
export function OrderedCell({ index, ref, ...props }: Props) {
    const view = useRef<View>(null);
    useImperativeHandle<View | null, View | null>(ref, () => view.current, []);
    useLayoutEffect(() => {
        const cell: unknown = view.current;
        if (!(cell instanceof Element)) return;
        place(cell, index);
        return () => void placed.delete(cell);
    }, [index]);

    return <View ref={view} {...props} />;
}
