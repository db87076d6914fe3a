import { colors } from "@/constants/colors";
import type { Column, Role } from "@/domain/import/columns/column";
import { describeScale } from "@/domain/import/scale";
import { excerpt } from "@/domain/text/clip";

type Look = { label: string; color: string; meaning: string };

export const ROLE_LOOKS: Record<Role, Look> = {
    date: {
        label: "Date",
        color: colors.moon,
        meaning: "The day of each check-in. A time may follow it.",
    },
    time: {
        label: "Time",
        color: colors.moon,
        meaning: "The time of day of each check-in.",
    },
    mood: {
        label: "Mood",
        color: colors.moon,
        meaning:
            "How you felt. Next you'll match its words or numbers to faces.",
    },
    feelings: {
        label: "Feelings",
        color: colors.mint,
        meaning: "Words such as calm or anxious, kept beside the mood.",
    },
    tags: {
        label: "Tags",
        color: colors.mint,
        meaning: "Each name in a cell becomes a tag.",
    },
    habit: {
        label: "A tag",
        color: colors.mint,
        meaning:
            "One tag with this column's name, on each row that has a yes, a tick or a number above 0.",
    },
    amount: {
        label: "An amount",
        color: colors.sky,
        meaning:
            "A number that you track, such as hours slept. Any cell that isn't a number goes into the note.",
    },
    intensity: {
        label: "Intensity",
        color: colors.sky,
        meaning:
            "How strong the mood was, from 1 to 5. Anything else goes into the note.",
    },
    note: {
        label: "Note",
        color: colors.lilac,
        meaning:
            "Your writing, word for word. Several columns are joined into one note.",
    },
    leftOut: {
        label: "Leave out",
        color: colors.textSoft,
        meaning: "Nothing in this column is imported.",
    },
};

const SAMPLE_LENGTH = 60;

/** "Note", or "Mood, 1 to 10". */
export function describeRole({ role, scale }: Column): string {
    const { label } = ROLE_LOOKS[role];
    return role === "mood" && scale
        ? `${label}, ${describeScale(scale)}`
        : label;
}

/** Values with commas of their own are kept apart by dots. */
export function describeSamples(samples: readonly string[]): string {
    const mark = samples.some(sample => sample.includes(",")) ? " · " : ", ";
    return (
        samples.map(sample => excerpt(sample, SAMPLE_LENGTH)).join(mark) ||
        "Empty"
    );
}

export function describeSplit({ role, split }: Column): string | undefined {
    if (role !== "tags" && role !== "feelings") return undefined;
    return split === "nothing" ? "Not split" : `Split on ${split}`;
}
