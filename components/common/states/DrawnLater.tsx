import { type ReactNode, useDeferredValue } from "react";

/**
 * For a part that is slow to draw, such as art of many shapes. The words around it
 * are shown first, so its parent must keep its room.
 */
export function DrawnLater({ children }: { children: ReactNode }) {
    return useDeferredValue(true, false) && children;
}
