import { createQueue } from "./queue";

/**
 * For saving as the user types: while one write runs, only the newest value
 * waits behind it. Resolves false, and never rejects, if the write failed.
 */
export function latestWins<Value>(
    write: (value: Value) => Promise<unknown>
): (value: Value) => Promise<boolean> {
    const queue = createQueue();
    let latest: Value;
    let waiting: Promise<boolean> | null = null;

    return value => {
        latest = value;
        waiting ??= queue(async () => {
            waiting = null;
            await write(latest);
            return true;
        }).catch(() => false);
        return waiting;
    };
}
