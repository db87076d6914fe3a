import type { Clock } from "@/services/clock/clock";
import { devSetting } from "./devSetting";

/** Milliseconds ahead of the real time. */
export const clockOffset = devSetting("clockOffset", 0);

export const movableClock: Clock = {
    now: () => new Date(Date.now() + clockOffset.get()),
};

/** As if the app went to the background and came back that much later. */
export function leaveFor(milliseconds: number) {
    const announce = () =>
        document.dispatchEvent(new Event("visibilitychange"));
    Object.defineProperty(document, "visibilityState", {
        value: "hidden",
        configurable: true,
    });
    announce();
    clockOffset.set(clockOffset.get() + milliseconds);
    Reflect.deleteProperty(document, "visibilityState");
    announce();
}
