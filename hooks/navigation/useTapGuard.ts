import { NavigationContext } from "@react-navigation/native";
import { use } from "react";
import { doubleTap } from "@/constants/layout";

/** A press from a keyboard or a screen reader has no position. */
type Tap = { pageX?: number; pageY?: number; timeStamp?: number };

/** Shared by all controls, because the first tap may put another one in its spot. */
let lastTap: Required<Tap> | null = null;

/**
 * Returns a function that says whether a tap counts. The second half of a
 * double tap does not, and neither does a tap on a screen that is sliding away.
 * A control that `repeats` is meant to be tapped quickly, so a tap on it never
 * starts a double tap.
 */
export function useTapGuard({ repeats = false } = {}) {
    const navigation = use(NavigationContext);

    // The touch's own time is used where there is one, because a phone that is
    // busy with the first tap delivers the second late.
    return ({ pageX, pageY, timeStamp = performance.now() }: Tap = {}) => {
        if (navigation?.isFocused() === false) return false;
        if (!pageX || !pageY) return true;
        if (
            lastTap &&
            Math.abs(timeStamp - lastTap.timeStamp) < doubleTap.milliseconds &&
            Math.hypot(pageX - lastTap.pageX, pageY - lastTap.pageY) <
                doubleTap.radius
        )
            return false;
        lastTap = repeats ? null : { pageX, pageY, timeStamp };
        return true;
    };
}
