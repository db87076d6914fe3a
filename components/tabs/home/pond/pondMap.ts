import type { Place } from "@/domain/pond/visitorKind";

// Where things are in assets/art/pond.svg, in its own units.

export const POND = {
    width: 390,
    height: 520,
    /** Cards may start here. */ shore: 446,
};

export const FROG = { x: 136, y: 256, size: 118 };
/** On a hard day it comes nearer. */
export const CLOSE_FROG = { x: 131, y: 256, size: 128 };

/** One for each milestone: the middle of its pad, and its width. */
export const LILIES = [
    { x: 62, y: 434, size: 62 },
    { x: 330, y: 432, size: 58 },
    { x: 20, y: 408, size: 36 },
    { x: 371, y: 404, size: 34 },
    { x: 119, y: 354, size: 30 },
    { x: 273, y: 354, size: 30 },
];

/** The middle of a visitor's square, and its width. */
export type Seat = { x: number; y: number; size: number };

/** Two in each place. All are below the frog's words, however wide those grow. */
export const SEATS: Record<Place, [Seat, Seat]> = {
    pad: [
        { x: 114, y: 390, size: 42 },
        { x: 277, y: 385, size: 42 },
    ],
    water: [
        { x: 328, y: 372, size: 54 },
        { x: 62, y: 372, size: 54 },
    ],
    bank: [
        { x: 48, y: 311, size: 56 },
        { x: 343, y: 311, size: 56 },
    ],
    air: [
        { x: 284, y: 284, size: 48 },
        { x: 106, y: 284, size: 48 },
    ],
};

/** Takes the place of the second seat in the air, where the frog's words leave it room. */
export const HIGH_SEAT: Seat = { x: 38, y: 212, size: 50 };

/** In the order they light up, so that any number of them looks balanced. They keep off the seats. */
// prettier-ignore
export const FIREFLIES = [
    [312, 256], [76, 264], [262, 322], [46, 256], [340, 268], [122, 324],
    [356, 222], [20, 272], [298, 322], [88, 314], [368, 282], [94, 356],
    [326, 232], [12, 238], [298, 352], [66, 240], [376, 250], [26, 362],
    [368, 358], [132, 262], [258, 262], [16, 172], [344, 204], [104, 428],
    [290, 430], [62, 170], [374, 184], [64, 278], [320, 280], [32, 386],
] as const;

/** As the sky is cropped the moon sinks and moves aside, clear of the buttons and the frog's words. */
export function moonBelow(cropped: number) {
    const squeeze = Math.min(1, cropped / 60);
    return {
        x: 332 + 32 * squeeze,
        y: 138 + Math.min(1.2 * cropped, 107),
        size: 108 - 40 * squeeze,
    };
}
