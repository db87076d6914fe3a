// Daily You exports a CSV or a JSON object, both with moods from 1 to 5. Its
// early JSON was a bare list, with moods from -2 to 2.
import { z } from "zod";
import {
    type LocalDate,
    toClockTime,
    toLocalDate,
} from "@/domain/dates/localDate";
import { instantField } from "@/domain/entities/fields";
import { type Details, joinDetails } from "@/domain/import/diary";
import { ONE_TO_FIVE } from "@/domain/import/scale";
import {
    cellAt,
    cellFinder,
    hasHeadings,
    placesOf,
} from "@/domain/import/table/table";
import { noteFrom } from "@/domain/import/values/notes";
import { readNumber } from "@/domain/import/values/numbers";
import { readWhen } from "@/domain/import/values/when";
import { isNoValue } from "@/domain/import/values/words";
import {
    attachmentsLeftBehind,
    type Format,
    isListOf,
    moodWritten,
    optionalList,
    optionalText,
} from "./format";

const COLUMNS = [
    "date",
    "modified",
    "mood",
    "moodlabel",
    "text",
    "tags",
    "attachments",
];
const EARLY_SCALE = { worst: -2, best: 2 };

const fileSchema = z.object({
    format: z.literal("daily-you"),
    tags: optionalList(z.object({ name: z.string(), category: optionalText })),
    entries: z.array(z.unknown()),
});

const earlySignature = z.object({
    timeCreated: z.string(),
    timeModified: z.string(),
});

const entrySchema = z.object({
    timeCreate: optionalText,
    timeCreated: optionalText,
    mood: z.number().nullable().catch(null),
    text: optionalText,
    tags: optionalList(
        z.object({
            name: z.string(),
            type: optionalText,
            value: z.union([z.number(), optionalText]).catch(""),
        })
    ),
});

const someFiles = z.array(z.unknown()).min(1);
const withAttachments = z.union([
    z.object({ attachments: someFiles }),
    z.object({ images: someFiles }),
    z.object({ imgPath: z.string() }),
]);

/** Most times are local. One in UTC is moved to this phone's zone. */
function whenOf(text: string, today: LocalDate) {
    if (!instantField.safeParse(text).success) return readWhen(text, "", today);
    const instant = new Date(text);
    return readWhen(toLocalDate(instant), toClockTime(instant), today);
}

function readTracker(name: string, written: string): Partial<Details> {
    const value = readNumber(written);
    if (value !== null) return { amounts: [{ amount: { name }, value }] };
    return isNoValue(written) ? {} : { note: noteFrom(`${name}: ${written}`) };
}

export const dailyYou: Format = {
    app: "Daily You",
    inZip: { checkIns: ["daily_you_export.json", "daily_you_export.csv"] },

    fromJson(json, today) {
        const file = fileSchema.safeParse(json).data;
        const items = isListOf(json, earlySignature) ? json : file?.entries;
        if (!items) return null;
        const groups = new Map(file?.tags.map(tag => [tag.name, tag.category]));
        return {
            items,
            proposeScale: () => (file ? ONE_TO_FIVE : EARLY_SCALE),
            leftBehind: attachmentsLeftBehind(
                items.filter(item => withAttachments.safeParse(item).success)
                    .length
            ),
            read(item) {
                const entry = entrySchema.safeParse(item).data;
                if (!entry) return [{ kind: "other" }];
                const tags = entry.tags.map(({ name, type, value }) =>
                    type === "tracker"
                        ? readTracker(name, String(value))
                        : { tags: [{ name, group: groups.get(name) }] }
                );
                return [
                    {
                        ...whenOf(entry.timeCreate || entry.timeCreated, today),
                        mood: moodWritten(entry.mood),
                        ...joinDetails([
                            { note: noteFrom(entry.text) },
                            ...tags,
                        ]),
                    },
                ];
            },
        };
    },

    fromTable(table, today) {
        if (!hasHeadings(table, "date", "modified", "mood", "moodlabel"))
            return null;
        const cell = cellFinder(table);
        const trackers = table.headings.flatMap((heading, index) => {
            const [, name] = /^tracker:(.+)/i.exec(heading) ?? [];
            return name ? { name, index } : [];
        });
        return {
            columns: [
                ...placesOf(table, COLUMNS),
                ...trackers.map(({ index }) => index),
            ],
            proposeScale: () => ONE_TO_FIVE,
            leftBehind: attachmentsLeftBehind(
                table.rows.filter(row => cell(row, "attachments")).length
            ),
            read: row => [
                {
                    ...whenOf(cell(row, "date"), today),
                    mood: moodWritten(cell(row, "mood")),
                    ...joinDetails([
                        {
                            tags: cell(row, "tags")
                                .split(",")
                                .map(name => ({ name })),
                            note: noteFrom(cell(row, "text")),
                        },
                        ...trackers.map(({ name, index }) =>
                            readTracker(name, cellAt(row, index))
                        ),
                    ]),
                },
            ],
        };
    },
};
