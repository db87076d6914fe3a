import { type Source, touchesAny } from "@/database/changes";
import type { Database } from "@/database/database";

/**
 * Runs a job after `delayMs`, and again that long after each burst of writes to
 * these sources. Returns a function that stops it.
 */
export function afterWrites(
    db: Database,
    sources: readonly Source[],
    delayMs: number,
    job: () => void
) {
    let timer = setTimeout(job, delayMs);
    const stopWatching = db.onChange(written => {
        if (!touchesAny(written, sources)) return;
        clearTimeout(timer);
        timer = setTimeout(job, delayMs);
    });
    return () => {
        stopWatching();
        clearTimeout(timer);
    };
}
