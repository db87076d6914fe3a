export const PLOT_HEIGHT = 156;
export const FACE_SIZE = 22;

/** Room for the faces on the left, and for a dot's halo on every side. */
const LEFT = FACE_SIZE + 16;
const RIGHT = 12;
const TOP = 14;

/** Where things go in a mood plot of this width. `share` runs from 0 to 1. */
export function plotScale(width: number) {
    const span = width - LEFT - RIGHT;
    return {
        x: (share: number) => LEFT + share * span,
        y: (score: number) => TOP + ((5 - score) / 4) * (PLOT_HEIGHT - 2 * TOP),
    };
}
