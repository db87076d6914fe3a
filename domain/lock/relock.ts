const AWAY_LIMIT_MS = 60_000;

/** Prompts that open by themselves. After these the user taps to try again. */
export const AUTOMATIC_PROMPTS = 3;

/** A clock that went backwards could be hiding any length of absence. */
export function mustRelock(leftAt: Date, now: Date): boolean {
    const away = now.getTime() - leftAt.getTime();
    return away >= AWAY_LIMIT_MS || away < 0;
}
