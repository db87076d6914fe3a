import { HEALTH_VALUES, type HealthValue } from "@/domain/entities/healthDaily";
import { listOf } from "@/domain/text/wording";
import { HEALTH_WORDING } from "./healthWording";

/**
 * What the latest read showed. "withdrawn" is the store's own word. "silent" means
 * that it gave nothing for the last week, which is all that iOS shows of the same thing.
 */
export type LinkStatus =
    | { state: "reading"; values: HealthValue[] }
    | { state: "withdrawn" | "silent" | "failed" };

/** The line under the link's switch. `status` is null until a read has ended. */
export function describeLink(status: LinkStatus | null, store: string): string {
    switch (status?.state) {
        case "withdrawn":
            return "Not reading: access is off";
        case "silent":
            return "Nothing is coming in";
        case "failed":
            return "The last read failed";
        default: {
            const values =
                status?.state === "reading" ? status.values : HEALTH_VALUES;
            const names = values.map(value => HEALTH_WORDING[value].phrase);
            return values.length === HEALTH_VALUES.length
                ? `Reads from ${store}`
                : `Only ${listOf(names)} came from ${store} this week`;
        }
    }
}
