import type { IconName } from "@/constants/icons";

/** How a habit reads inside a sentence. */
export type HabitWords = {
    /** "Does … lift my day?" */
    habit: string;
    /** "It was probably …" */
    cause: string;
    /** "Today is …" */
    day: string;
    /** "… were brighter" */
    days: string;
    /** "I … today" */
    did: string;
};

export type ExperimentIdea = HabitWords & {
    /** The name of its tag. */
    name: string;
    icon: IconName;
    /** What a habit day asks for, until the user changes it. */
    note: string;
};

export const EXPERIMENT_IDEAS: readonly ExperimentIdea[] = [
    {
        name: "Walk",
        icon: "walk",
        note: "Twenty minutes, at any pace",
        habit: "a walk",
        cause: "the walk",
        day: "a walk day",
        days: "walk days",
        did: "walked",
    },
    {
        name: "Daylight",
        icon: "white-balance-sunny",
        note: "Fifteen minutes outside, before noon",
        habit: "daylight",
        cause: "the daylight",
        day: "a daylight day",
        days: "daylight days",
        did: "got outside",
    },
    {
        name: "Call a friend",
        icon: "phone-in-talk",
        note: "Ten minutes with someone you like",
        habit: "a call to a friend",
        cause: "the call",
        day: "a call day",
        days: "call days",
        did: "called a friend",
    },
    {
        name: "Phone-free evening",
        icon: "cellphone-off",
        note: "Out of reach for the last two hours",
        habit: "an evening without the phone",
        cause: "the time off the phone",
        day: "a phone-free day",
        days: "phone-free days",
        did: "put the phone away",
    },
    {
        name: "Stretching",
        icon: "yoga",
        note: "Ten gentle minutes",
        habit: "stretching",
        cause: "the stretching",
        day: "a stretching day",
        days: "stretching days",
        did: "stretched",
    },
    {
        name: "Reading",
        icon: "book-open-page-variant",
        note: "Twenty minutes, just for pleasure",
        habit: "reading",
        cause: "the reading",
        day: "a reading day",
        days: "reading days",
        did: "read",
    },
    {
        name: "Music",
        icon: "music",
        note: "Three songs, and nothing else",
        habit: "music",
        cause: "the music",
        day: "a music day",
        days: "music days",
        did: "listened",
    },
    {
        name: "Kindness",
        icon: "hand-heart",
        note: "One small thing for someone else",
        habit: "a small kindness",
        cause: "the kindness",
        day: "a kindness day",
        days: "kindness days",
        did: "did something kind",
    },
];
