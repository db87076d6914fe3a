import { riseToClear } from "./riseToClear";

const band = (top, bottom) => ({ top, bottom });
const TOAST = band(700, 750);

test.each([
    ["stays when nothing is in its way", [band(20, 64), band(760, 810)], 0],
    ["rises above what it would cover", [band(720, 772)], 38],
    ["passes a gap that is too small", [band(640, 690), band(720, 772)], 118],
    [
        "settles in the first gap that fits",
        [band(720, 772), band(590, 640)],
        38,
    ],
    [
        "clears a footer as well as the help inside it",
        [band(720, 772), band(600, 790)],
        158,
    ],
    [
        "rises above the cards if there is room",
        [band(720, 772), { ...band(400, 780), ifRoom: true }],
        358,
    ],
    [
        "covers the cards, but not the help, if there is none",
        [band(720, 772), { ...band(80, 780), ifRoom: true }],
        38,
    ],
])("a toast %s", (_what, obstacles, rise) => {
    expect(riseToClear(TOAST, obstacles, 40)).toBe(rise);
});
