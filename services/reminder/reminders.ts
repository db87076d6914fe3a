import type { PlannedReminder } from "@/domain/reminder/reminder";

export interface Reminders {
    isAllowed(): Promise<boolean>;
    /** Shows the system's question if it has not been answered. */
    askPermission(): Promise<boolean>;
    /** False where the system may deliver a reminder late to save battery. */
    isPunctual(): boolean;
    /** Replaces all that is scheduled. An empty plan also removes reminders that have arrived. */
    schedule(plan: readonly PlannedReminder[]): Promise<void>;
    /** Reports each tap on the reminder once, the one that launched the app too. */
    onOpened(listener: () => void): () => void;
}
