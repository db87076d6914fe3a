import type { DateRange } from "@/domain/dates/localDate";
import type { HealthDaily } from "@/domain/entities/healthDaily";

export type HealthStoreName = "Apple Health" | "Health Connect";

/** Why the link cannot be turned on. */
export type HealthObstacle = "denied" | "unavailable" | "needsInstall";

/** The phone's health store. Read-only: steps, sleep and resting heart rate. */
export interface HealthSource {
    name: HealthStoreName;
    /** How many days a new link may look back. */
    historyDays: number;
    /**
     * Shows the system's question if it has not been answered. iOS keeps the
     * answer to itself, and a refusal then looks like having no data.
     */
    requestAccess(): Promise<"granted" | "undisclosed" | HealthObstacle>;
    /** True only where the store says that nothing may be read. iOS never does. */
    isAccessWithdrawn(): Promise<boolean>;
    /** The days in the range that have any value, oldest first. */
    read(range: DateRange): Promise<HealthDaily[]>;
    /** Opens the place where access is given, or where the store is installed. */
    openSettings(): Promise<void>;
}
