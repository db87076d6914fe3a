/** The top and bottom edges of something on the screen, counted downwards. */
export type Band = { top: number; bottom: number };

const CLEARANCE = 8;

/** How far a toast must rise from its resting place to cover none of the obstacles. */
export function riseToClear(resting: Band, obstacles: readonly Band[]): number {
    const lowestFirst = [...obstacles].sort((a, b) => b.bottom - a.bottom);
    let rise = 0;
    for (const { top, bottom } of lowestFirst) {
        if (top < resting.bottom - rise && bottom > resting.top - rise)
            rise = resting.bottom - top + CLEARANCE;
    }
    return Math.round(rise);
}
