export const PLOT_HEIGHT = 156;
export const FACE_SIZE = 22;

/** Room for the faces on the left, and for a dot's halo on every side. */
const LEFT = FACE_SIZE + 16;
const RIGHT = 12;
const TOP = 14;

/** The scores of the faces at a plot's foot and at its top. */
export type FaceRange = { low: number; high: number };

export const ALL_FACES: FaceRange = { low: 1, high: 5 };

/** The fewest faces that hold these averages, and never less than two. */
export function facesAround(averages: readonly number[]): FaceRange {
    const low = Math.min(Math.floor(Math.min(...averages)), ALL_FACES.high - 1);
    return { low, high: Math.max(Math.ceil(Math.max(...averages)), low + 1) };
}

/** Where things go in a mood plot of this width. `share` runs from 0 to 1. */
export function plotScale(width: number, { low, high } = ALL_FACES) {
    const span = width - LEFT - RIGHT;
    return {
        x: (share: number) => LEFT + share * span,
        y: (score: number) =>
            TOP + ((high - score) / (high - low)) * (PLOT_HEIGHT - 2 * TOP),
    };
}
