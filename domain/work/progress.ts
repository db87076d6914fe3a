import { letScreenDraw } from "./letScreenDraw";

/**
 * Long work awaits this after each small step, with the share done (0 to 1).
 * It lets the screen draw, and rejects once the user has cancelled.
 */
export type Progress = (fraction: number) => Promise<void>;

export const noProgress: Progress = async () => {};

export function progressTo(
    listener: (fraction: number) => void,
    signal?: AbortSignal
): Progress {
    return async fraction => {
        listener(fraction);
        await letScreenDraw();
        if (signal?.aborted) throw new Error("Cancelled");
    };
}

/**
 * Progress for one stage of the work, whose 0 to 1 is reported as `start` to `end`
 * of the whole.
 */
export function stageOf(whole: Progress, start: number, end: number): Progress {
    return fraction => whole(start + (end - start) * fraction);
}
