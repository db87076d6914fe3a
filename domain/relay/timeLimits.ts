import { RelayError } from "./RelayError";

type SilenceTimer = { restart(): void; stop(): void };

/** Calls `onSilence` once `ms` pass without a `restart`. */
export function startSilenceTimer(
    ms: number,
    onSilence: () => void
): SilenceTimer {
    let timer = setTimeout(onSilence, ms);
    return {
        restart() {
            clearTimeout(timer);
            timer = setTimeout(onSilence, ms);
        },
        stop: () => clearTimeout(timer),
    };
}

/** Stops waiting for `work` after `ms`. The work itself goes on. */
export function withinTime<Result>(
    ms: number,
    work: Promise<Result>
): Promise<Result> {
    return new Promise((resolve, reject) => {
        const timer = setTimeout(() => reject(new RelayError("timeout")), ms);
        void work.then(resolve, reject).finally(() => clearTimeout(timer));
    });
}
