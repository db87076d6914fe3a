import { openSample } from "@/dev/openSample";
import { createRandom } from "@/dev/sample/random";
import { measureDay } from "@/dev/sample/seedHealth";
import { dayNumber, eachDay, toLocalDate } from "@/domain/dates/localDate";
import type { HealthSource, HealthStoreName } from "@/services/health/health";
import { movableClock } from "./clock";
import { devSetting } from "./devSetting";
import { lastLink } from "./phone";

type Answer = "granted" | "denied" | "unavailable" | "needsInstall";

export const healthStore = devSetting<HealthStoreName>(
    "healthStore",
    "Health Connect"
);
export const healthAnswer = devSetting<Answer>("healthAnswer", "granted");
export const healthFails = devSetting("healthFails", false);

/** A sample brings its own past health values, which a read must not overwrite. */
const firstDay = openSample ? toLocalDate(movableClock.now()) : "";

export const standInHealth: HealthSource = {
    get name() {
        return healthStore.get();
    },
    historyDays: 30,
    async requestAccess() {
        const answer = healthAnswer.get();
        const isKeptSecret =
            healthStore.get() === "Apple Health" &&
            (answer === "granted" || answer === "denied");
        return isKeptSecret ? "undisclosed" : answer;
    },
    isAccessWithdrawn: async () =>
        healthStore.get() === "Health Connect" &&
        healthAnswer.get() === "denied",
    async read(range) {
        if (healthFails.get()) throw new Error("The health store is locked");
        if (healthAnswer.get() !== "granted") return [];
        return eachDay(range)
            .filter(date => date >= firstDay)
            .map(date => {
                const random = createRandom(dayNumber(date));
                const sleepMinutes = Math.round(random.normal(425, 50));
                return measureDay({ date, sleepMinutes, habits: [] }, random);
            });
    },
    openSettings: async () => lastLink.set("health settings"),
};
