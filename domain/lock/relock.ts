const AWAY_LIMIT_MS = 60_000;

/** Prompts that open by themselves. After these the user taps to try again. */
export const AUTOMATIC_PROMPTS = 3;

/** It also locks if the clock went backwards, since the time away is then unknown. */
export function mustRelock(leftAt: Date, now: Date): boolean {
    const away = now.getTime() - leftAt.getTime();
    return away >= AWAY_LIMIT_MS || away < 0;
}
