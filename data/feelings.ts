import type { Mood } from "@/domain/entities/moodEntry";

/** The words that ship, in families. `moods` are the faces that a family fits. */
export const FEELING_FAMILIES = [
    {
        name: "Bright",
        moods: ["great", "good"],
        words: [
            "Happy",
            "Excited",
            "Proud",
            "Energetic",
            "Playful",
            "Inspired",
            "Confident",
            "Hopeful",
        ],
    },
    {
        name: "At ease",
        moods: ["great", "good", "okay"],
        words: [
            "Calm",
            "Content",
            "Relaxed",
            "Grateful",
            "Loved",
            "Rested",
            "Relieved",
            "Focused",
        ],
    },
    {
        name: "Flat",
        moods: ["okay", "low"],
        words: ["Tired", "Bored", "Distracted", "Unsure", "Numb", "Exhausted"],
    },
    {
        name: "On edge",
        moods: ["low", "awful"],
        words: [
            "Anxious",
            "Worried",
            "Stressed",
            "Restless",
            "Overwhelmed",
            "Scared",
            "Panicky",
        ],
    },
    {
        name: "Heavy",
        moods: ["low", "awful"],
        words: [
            "Sad",
            "Lonely",
            "Hurt",
            "Disappointed",
            "Guilty",
            "Ashamed",
            "Grieving",
            "Hopeless",
        ],
    },
    {
        name: "Heated",
        moods: ["low", "awful"],
        words: ["Irritable", "Frustrated", "Angry", "Resentful", "Jealous"],
    },
] as const satisfies { name: string; moods: Mood[]; words: string[] }[];

export type BuiltInFeeling = (typeof FEELING_FAMILIES)[number]["words"][number];

/** What each face offers until the user's own choices take over. */
export const FIRST_FEELINGS: Record<Mood, BuiltInFeeling[]> = {
    great: ["Happy", "Excited", "Grateful", "Proud", "Loved"],
    good: ["Calm", "Content", "Happy", "Hopeful", "Relaxed"],
    okay: ["Tired", "Calm", "Bored", "Restless", "Unsure"],
    low: ["Anxious", "Tired", "Lonely", "Irritable", "Sad"],
    awful: ["Sad", "Panicky", "Angry", "Overwhelmed", "Lonely"],
};
