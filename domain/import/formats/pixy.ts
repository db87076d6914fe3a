// Pixy exports `{version, items, tags, settings}`. Old files have `items` as an
// object by date, and their tags under `settings`.
import { z } from "zod";
import { toClockTime } from "@/domain/dates/localDate";
import { inWords } from "@/domain/import/columns/column";
import { noteFrom } from "@/domain/import/values/notes";
import { readWhen } from "@/domain/import/values/when";
import {
    type Format,
    isListOf,
    moodWritten,
    optionalList,
    optionalText,
} from "./format";

const tagsSchema = optionalList(
    z.object({ id: z.string(), title: optionalText })
);

const fileSchema = z.object({
    items: z.union([z.array(z.unknown()), z.record(z.string(), z.unknown())]),
    tags: tagsSchema,
    settings: z.object({ tags: tagsSchema }).catch({ tags: [] }),
});

const signature = z.object({ date: z.string(), rating: z.string() });

const itemSchema = z.object({
    /** The day where the user was. */
    date: optionalText,
    /** In UTC, so only its time on this phone's clock is used. */
    dateTime: optionalText,
    rating: optionalText,
    message: optionalText,
    emotions: optionalList(z.string()),
    tags: tagsSchema,
    sleep: z.object({ quality: optionalText }).catch({ quality: "" }),
});

function timeOf(dateTime: string): string {
    const instant = new Date(dateTime);
    return Number.isNaN(instant.getTime()) ? dateTime : toClockTime(instant);
}

export const pixy: Format = {
    app: "Pixy",
    fromJson(json, today) {
        const file = fileSchema.safeParse(json).data;
        const items: unknown = Object.values(file?.items ?? []);
        if (!file || !isListOf(items, signature)) return null;
        const titles = new Map(
            [...file.settings.tags, ...file.tags].map(({ id, title }) => [
                id,
                title,
            ])
        );
        return {
            items,
            read(raw) {
                const item = itemSchema.safeParse(raw).data;
                if (!item) return [{ kind: "other" }];
                const tags = item.tags.map(({ id, title }) => ({
                    name: titles.get(id) ?? title,
                }));
                if (item.sleep.quality)
                    tags.push({
                        name: `Sleep quality: ${inWords(item.sleep.quality)}`,
                    });
                return [
                    {
                        ...readWhen(item.date, timeOf(item.dateTime), today),
                        mood: moodWritten(inWords(item.rating)),
                        feelings: item.emotions.map(inWords),
                        tags,
                        note: noteFrom(item.message),
                    },
                ];
            },
        };
    },
};
