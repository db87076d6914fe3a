import { sizes } from "@/constants/layout";
import { useTapStore } from "@/stores/tapStore";

export const DOUBLE_TAP_MS = 300;

let timer: ReturnType<typeof setTimeout>;

export function noteTap(y: number) {
    useTapStore.setState({ y });
    clearTimeout(timer);
    timer = setTimeout(() => useTapStore.setState({ y: null }), DOUBLE_TAP_MS);
}

/** Where the second half of a double tap would land, while it still could. */
export const useLastTapY = () => useTapStore(state => state.y);

/** A busy phone can deliver both halves before it has drawn the `TapShield`. */
export function isSecondHalf(y: number): boolean {
    const last = useTapStore.getState().y;
    return last !== null && Math.abs(y - last) < sizes.touch / 2;
}
