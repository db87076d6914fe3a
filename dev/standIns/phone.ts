import type { Display } from "@/services/display/display";
import type { Haptics, Pulse } from "@/services/haptics/haptics";
import { deviceLinks, type Links } from "@/services/links/links";
import { devSetting } from "./devSetting";

export const textScale = devSetting("textScale", 1);
export const canOpenLinks = devSetting("canOpenLinks", true);
export const lastLink = devSetting<string | null>("lastLink", null);

export const standInDisplay: Display = { textScale: textScale.get };

/** Opens web pages. A call or a text is only noted, so no crisis line is ever dialled by mistake. */
export const standInLinks: Links = {
    async open(url) {
        if (!canOpenLinks.get()) return false;
        lastLink.set(url);
        return url.startsWith("https:") ? deviceLinks.open(url) : true;
    },
    openSettings: async () => lastLink.set("system settings"),
};

const PULSES_KEPT = 20;
const pulses = devSetting<Pulse[]>("pulses", []);

export const standInHaptics: Haptics = {
    tick() {},
    success() {},
    pulse: pulse => pulses.set([...pulses.get(), pulse].slice(-PULSES_KEPT)),
};
