import type { Mood } from "@/domain/entities/moodEntry";

const PASTIMES = [
    "walk",
    "coffee",
    "yoga",
    "swim",
    "nap",
    "podcast",
    "cycling",
    "gardening",
    "baking",
    "film",
    "chores",
    "drawing",
    "piano",
    "meeting",
    "commute",
    "shopping",
    "study",
    "games",
    "bath",
    "phone call",
    "stretching",
    "tea",
    "knitting",
];

export const CUSTOM_TAG_NAMES = [
    "reading",
    "cooking",
    "music",
    ...["", "morning ", "evening ", "long ", "quick "].flatMap(kind =>
        PASTIMES.map(pastime => kind + pastime)
    ),
];

export const NOTES: Record<Mood, string[]> = {
    great: [
        "Long walk, then soup with friends.",
        "Finished the thing I'd been putting off. So light.",
        "Laughed until my face hurt.",
        "One of those days when everything lines up.",
        "Sang in the kitchen. No regrets.",
    ],
    good: [
        "Got out before it got dark. Head feels quieter.",
        "A kind message turned the afternoon round.",
        "Steady day. Made a proper dinner.",
        "Took a real lunch break for once.",
        "Tidied the desk and felt oddly proud.",
    ],
    okay: [
        "Slow start.",
        "Nothing much to report, and that's fine.",
        "A bit flat, but got through the list.",
        "Too many small errands.",
        "Grey outside. Tea helped.",
    ],
    low: [
        "Kept replaying that conversation.",
        "Tired before the day had started.",
        "Cancelled my plans and then felt lonely.",
        "Couldn't settle to anything.",
    ],
    awful: [
        "Everything felt like too much today.",
        "Barely slept, and snapped at everyone.",
        "Cried on the way home.",
    ],
};
