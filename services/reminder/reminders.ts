import type { ClockTime } from "@/domain/dates/localDate";

export interface Reminders {
    isAllowed(): Promise<boolean>;
    /** Shows the system's question if it has not been answered. */
    askPermission(): Promise<boolean>;
    /** Sets the one daily reminder, by the wall clock. */
    schedule(time: ClockTime): Promise<void>;
    cancel(): Promise<void>;
    /** Reports each tap on the reminder once, the one that launched the app too. */
    onOpened(listener: () => void): () => void;
}
