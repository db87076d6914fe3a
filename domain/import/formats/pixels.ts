// Pixels exports a list of days. In 2019 a day had one `mood` and its `emotions`.
// Since then it has several `scores`, and its emotions are one group of its tags.
import { z } from "zod";
import { ONE_TO_FIVE } from "@/domain/import/scale";
import { fold } from "@/domain/import/text";
import { noteFrom } from "@/domain/import/values/notes";
import { readWhen } from "@/domain/import/values/when";
import {
    type Format,
    isListOf,
    moodWritten,
    optionalList,
    optionalText,
} from "./format";

const signature = z.union([
    z.object({ date: z.string(), scores: z.array(z.number()) }),
    z.object({
        date: z.string(),
        mood: z.number(),
        emotions: z.array(z.unknown()),
    }),
]);

const daySchema = z.object({
    date: optionalText,
    type: z.string().catch("mood"),
    scores: optionalList(z.number()),
    mood: z.number().nullable().catch(null),
    emotions: optionalList(z.string()),
    notes: optionalText,
    tags: optionalList(
        z.object({ type: optionalText, entries: optionalList(z.string()) })
    ),
});

const isEmotions = ({ type }: { type: string }) => fold(type) === "emotions";

export const pixels: Format = {
    app: "Pixels",
    fromJson(json, today) {
        if (!isListOf(json, signature)) return null;
        return {
            items: json,
            proposeScale: () => ONE_TO_FIVE,
            read(item) {
                const day = daySchema.safeParse(item).data;
                const when = readWhen(day?.date ?? "", "", today);
                if (!day || fold(day.type) !== "mood")
                    return [{ ...when, kind: "other" }];

                const feelings = [
                    ...day.emotions,
                    ...day.tags
                        .filter(isEmotions)
                        .flatMap(group => group.entries),
                ];
                const tags = day.tags
                    .filter(group => !isEmotions(group))
                    .flatMap(({ type, entries }) =>
                        entries.map(name => ({ name, group: type }))
                    );
                const scores = day.scores.length > 0 ? day.scores : [day.mood];
                return scores.map((score, index) => ({
                    mood: moodWritten(score),
                    ...when,
                    feelings,
                    tags,
                    note: index === 0 ? noteFrom(day.notes) : null,
                }));
            },
        };
    },
};
