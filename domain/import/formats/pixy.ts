// Pixy exports a CSV, or `{version, items, tags, people, settings}` as JSON. Old
// files have `items` as an object by date, and their tags under `settings`.
import { z } from "zod";
import { unescapeText } from "@/domain/archive/csvCells";
import { toClockTime } from "@/domain/dates/localDate";
import { inWords, splitCell } from "@/domain/import/columns/column";
import { cellFinder, hasHeadings, placesOf } from "@/domain/import/table/table";
import { noteFrom } from "@/domain/import/values/notes";
import { readWhen } from "@/domain/import/values/when";
import {
    attachmentsLeftBehind,
    type Format,
    isListOf,
    moodWritten,
    optionalList,
    optionalText,
} from "./format";

const COLUMNS = [
    "id",
    "date",
    "datetime",
    "createdat",
    "rating",
    "emotions",
    "tags",
    "note",
    "sleepquality",
    "menstruationflow",
];

const peopleSchema = optionalList(
    z.object({ id: z.string(), name: optionalText })
);

const tagsSchema = optionalList(
    z.object({ id: z.string(), title: optionalText })
);

const fileSchema = z.object({
    items: z.union([z.array(z.unknown()), z.record(z.string(), z.unknown())]),
    tags: tagsSchema,
    people: peopleSchema,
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
    people: peopleSchema,
    location: z.object({ name: optionalText }).nullish().catch(null),
    menstruation: z.object({ flow: optionalText }).nullish().catch(null),
});

const withPhotos = z.object({ photos: z.array(z.unknown()).min(1) });

function timeOf(dateTime: string): string {
    const instant = new Date(dateTime);
    return Number.isNaN(instant.getTime()) ? dateTime : toClockTime(instant);
}

/** A tag such as "Sleep quality: very good", if there is a grade. */
const gradeTags = (name: string, grade: string) =>
    grade ? [{ name: `${name}: ${inWords(grade)}` }] : [];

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
        const people = new Map(file.people.map(({ id, name }) => [id, name]));
        return {
            items,
            leftBehind: attachmentsLeftBehind(
                items.filter(item => withPhotos.safeParse(item).success).length
            ),
            read(raw) {
                const item = itemSchema.safeParse(raw).data;
                if (!item) return [{ kind: "other" }];
                const tags = [
                    ...item.tags.map(({ id, title }) => ({
                        name: titles.get(id) ?? title,
                    })),
                    ...item.people.map(({ id }) => ({
                        name: people.get(id) ?? "",
                        group: "People",
                    })),
                    { name: item.location?.name ?? "", group: "Places" },
                    ...gradeTags("Sleep quality", item.sleep.quality),
                    ...gradeTags("Period", item.menstruation?.flow ?? ""),
                ];
                return [
                    {
                        ...readWhen(item.date, timeOf(item.dateTime), today),
                        mood: moodWritten(inWords(item.rating)),
                        feelings: item.emotions.map(inWords),
                        tags: tags.filter(({ name }) => name),
                        note: noteFrom(item.message),
                    },
                ];
            },
        };
    },

    fromTable(table, today) {
        if (
            !hasHeadings(
                table,
                "date",
                "datetime",
                "createdat",
                "rating",
                "emotions"
            )
        )
            return null;
        const cell = cellFinder(table);
        return {
            columns: placesOf(table, COLUMNS),
            read(row) {
                // Pixy guards against formulas with an apostrophe, as Moonpond does.
                const text = (key: string) => unescapeText(cell(row, key));
                const list = (key: string) =>
                    splitCell(text(key), "semicolons");
                return [
                    {
                        ...readWhen(
                            text("date"),
                            timeOf(text("datetime")),
                            today
                        ),
                        mood: moodWritten(inWords(text("rating"))),
                        feelings: list("emotions").map(inWords),
                        tags: [
                            ...list("tags").map(name => ({ name })),
                            ...gradeTags("Sleep quality", text("sleepquality")),
                            ...gradeTags("Period", text("menstruationflow")),
                        ],
                        note: noteFrom(text("note")),
                    },
                ];
            },
        };
    },
};
