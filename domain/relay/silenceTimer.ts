export type SilenceTimer = { restart(): void; stop(): void };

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
