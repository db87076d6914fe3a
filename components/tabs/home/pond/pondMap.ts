// Where things are in assets/art/pond.svg, in its own units.

export const POND = {
    width: 390,
    height: 520,
    /** Cards may start here. */ shore: 446,
};

export const FROG = { x: 136, y: 256, size: 118 };

/** One for each milestone: the middle of its pad, and its width. */
export const LILIES = [
    { x: 70, y: 432, size: 70 },
    { x: 326, y: 420, size: 66 },
    { x: 74, y: 384, size: 46 },
    { x: 346, y: 378, size: 38 },
    { x: 118, y: 356, size: 34 },
    { x: 272, y: 358, size: 34 },
];

/** In the order they light up, so that any number of them looks balanced. */
// prettier-ignore
export const FIREFLIES = [
    [286, 264], [88, 282], [330, 292], [50, 252], [272, 312], [118, 318],
    [356, 228], [30, 332], [322, 326], [106, 250], [66, 346], [352, 268],
    [20, 226], [304, 238], [68, 308], [374, 296], [122, 284], [296, 296],
    [36, 280], [300, 388], [44, 192], [376, 250], [94, 336], [344, 342],
    [14, 262], [328, 256], [40, 372], [264, 282], [66, 222], [372, 360],
] as const;

/** As the sky is cropped the moon sinks and moves aside, clear of the buttons and the frog's words. */
export function moonBelow(cropped: number) {
    const squeeze = Math.min(1, cropped / 60);
    return {
        x: 318 + 44 * squeeze,
        y: 150 + Math.min(cropped, 95),
        size: 108 - 40 * squeeze,
    };
}
