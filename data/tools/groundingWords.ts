import type { Sense } from "@/domain/tools/grounding";

type SenseWords = { title: string; guide: string; example: string };

export const SENSE_WORDS: Record<Sense, SenseWords> = {
    see: {
        title: "Five things you can see",
        guide: "Let your eyes wander. Rest them on a colour, a shadow, something you would usually miss.",
        example: "A blue mug, light on the wall…",
    },
    feel: {
        title: "Four things you can feel",
        guide: "Notice what is touching you, or reach for something. Is it warm or cool, rough or smooth?",
        example: "My feet on the floor, a soft sleeve…",
    },
    hear: {
        title: "Three things you can hear",
        guide: "Start with the nearest sound, then listen further and further away.",
        example: "The fridge, a car going by…",
    },
    smell: {
        title: "Two things you can smell",
        guide: "Take a slow breath through your nose. If nothing comes, think of two smells that you like.",
        example: "Soap on my hands, coffee…",
    },
    taste: {
        title: "One thing you can taste",
        guide: "Notice whatever is there, or take a sip of something. Stay with it for one more breath.",
        example: "Mint, cold water…",
    },
};
