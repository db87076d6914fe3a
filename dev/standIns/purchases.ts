import { ENTITLEMENT_SECRET } from "@/actions/pro/entitlementCache";
import { openSample } from "@/dev/openSample";
import { MS_PER_DAY } from "@/domain/dates/localDate";
import type { CachedEntitlement } from "@/domain/pro/entitlement";
import { fakePurchases, type FakeStore } from "@/test/fakes/fakePurchases";
import { leaveFor, movableClock } from "./clock";
import { devSetting } from "./devSetting";
import { standInSecrets } from "./keychain";

/** Days of paid time left. */
const PRESETS = {
    free: null,
    pro: 365,
    grace: -1,
    lapsed: -5,
    longLapsed: -45,
};

export type Preset = keyof typeof PRESETS;

/** Sets up the store and the app's cache, once, and then goes back to null. */
export const subscription = devSetting<Preset | null>(
    "subscription",
    openSample && "pro"
);
export const paidUntil = devSetting<string | null>("paidUntil", null);
export const storeAnswer = devSetting<FakeStore["answer"]>(
    "storeAnswer",
    "paid"
);

export const standInPurchases = fakePurchases(movableClock, {
    get paidUntil() {
        return paidUntil.get();
    },
    set paidUntil(instant) {
        paidUntil.set(instant);
    },
    get answer() {
        return storeAnswer.get();
    },
});

function applyPreset() {
    const preset = subscription.get();
    if (!preset) return;
    subscription.set(null);

    const now = movableClock.now();
    const days = PRESETS[preset];
    const cached: CachedEntitlement = {
        isPro: preset === "pro" || preset === "grace",
        expiresAt:
            days === null
                ? null
                : new Date(now.getTime() + days * MS_PER_DAY).toISOString(),
        checkedAt: now.toISOString(),
    };
    paidUntil.set(cached.expiresAt);
    storeAnswer.set(preset === "grace" ? "unreachable" : "paid");
    void standInSecrets.set(ENTITLEMENT_SECRET, JSON.stringify(cached));
    leaveFor(0);
}

applyPreset();
subscription.subscribe(applyPreset);
