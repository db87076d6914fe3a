/** The top and bottom edges of something on the screen, counted downwards. */
export type Band = { top: number; bottom: number };

type Obstacle = Band & { ifRoom?: boolean };

const CLEARANCE = 8;

function risePast(resting: Band, obstacles: readonly Band[]): number {
    const lowestFirst = [...obstacles].sort((a, b) => b.bottom - a.bottom);
    let rise = 0;
    for (const { top, bottom } of lowestFirst) {
        if (top < resting.bottom - rise && bottom > resting.top - rise)
            rise = resting.bottom - top + CLEARANCE;
    }
    return Math.round(rise);
}

/**
 * How far a toast must rise from its resting place to cover none of the obstacles.
 * If that would take it past the ceiling, it covers those that are marked `ifRoom`.
 */
export function riseToClear(
    resting: Band,
    obstacles: readonly Obstacle[],
    ceiling: number
): number {
    const rise = risePast(resting, obstacles);
    if (resting.top - rise >= ceiling) return rise;
    return risePast(
        resting,
        obstacles.filter(({ ifRoom }) => !ifRoom)
    );
}
