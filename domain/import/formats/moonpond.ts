// Moonpond's own zip of tables, or its check-in table alone. Its JSON holds every
// kind of record, and is read by `readArchive`.
import type { z } from "zod";
import { splitList, unescapeText } from "@/domain/archive/csvCells";
import {
    activityTagSchema,
    NEW_TAG_DEFAULTS,
} from "@/domain/entities/activityTag";
import { amountSchema } from "@/domain/entities/amount";
import { idField } from "@/domain/entities/fields";
import { moodEntrySchema, MOODS } from "@/domain/entities/moodEntry";
import { tagGroupSchema } from "@/domain/entities/tagGroup";
import type { Details } from "@/domain/import/diary";
import { readTable } from "@/domain/import/table/readTable";
import {
    cellFinder,
    hasHeadings,
    placesOf,
    type Table,
    type TableRow,
} from "@/domain/import/table/table";
import { readIntensity } from "@/domain/import/values/numbers";
import { readWhen } from "@/domain/import/values/when";
import { type Format, moodWritten } from "./format";

const COLUMNS = [
    ...Object.keys(moodEntrySchema.shape),
    "tagNames",
    "namedAmounts",
].map(name => name.toLowerCase());

const ownSchema = moodEntrySchema.pick({
    id: true,
    createdAt: true,
    updatedAt: true,
});

const OTHER_TABLES = {
    title: "Any entries, conversations and other records in the zip",
    detail: "Only its check-ins can be imported. A backup or a JSON export brings everything.",
};

/** Everything that a cell could stand for. Its field's schema picks one. */
function meaningsOf(cell: string): unknown[] {
    if (cell === "") return [null];
    try {
        // A spreadsheet writes true and false in capitals.
        return [
            unescapeText(cell),
            JSON.parse(cell.startsWith("{") ? cell : cell.toLowerCase()),
        ];
    } catch {
        return [unescapeText(cell)];
    }
}

/** A record that no longer fits is passed over, and is made again from its name in the check-ins. */
function recordsIn<Schema extends z.ZodObject>(
    table: Table | undefined,
    schema: Schema,
    defaults = {}
) {
    if (!table) return [];
    const cell = cellFinder(table);
    const fields = Object.entries<z.ZodType>(schema.shape).filter(([name]) =>
        hasHeadings(table, name.toLowerCase())
    );
    return table.rows.flatMap(row => {
        const values = fields.map(([name, field]) => [
            name,
            meaningsOf(cell(row, name.toLowerCase())).find(
                value => field.safeParse(value).success
            ),
        ]);
        const record = schema.safeParse({
            ...defaults,
            ...Object.fromEntries(values),
        });
        return record.success ? [record.data] : [];
    });
}

/** `namedAmounts` lists "Coffee: 2" in the order of the ids in `amounts`. */
function readAmounts(byId: string, named: string[]): Details["amounts"] {
    const ids = Array.from(
        byId.matchAll(/"([^"]+)":/g),
        ([, id]) => idField.safeParse(id).data
    );
    return named.flatMap((text, index) => {
        const [, name, digits] = /^(.+): (\S+)$/.exec(text) ?? [];
        const value = Number(digits);
        return name && Number.isFinite(value)
            ? { amount: { id: ids[index], name }, value }
            : [];
    });
}

export const moonpond: Format = {
    app: "Moonpond",
    inZip: {
        checkIns: ["MoodEntry.csv"],
        others: ["TagGroup.csv", "ActivityTag.csv", "Amount.csv"],
    },
    fromTable(table, today, others) {
        const isOurs =
            hasHeadings(table, "localdate", "mood") &&
            placesOf(table, ["tagnames", "tagids", "moodscore", "updatedat"])
                .length > 0;
        if (!isOurs) return null;
        const cell = cellFinder(table);
        const textIn = (row: TableRow) => (key: string) =>
            unescapeText(cell(row, key));
        function listsOf(row: TableRow) {
            const text = textIn(row);
            return {
                tags: splitList(text("tagnames")).map(name => ({ name })),
                feelings: splitList(text("feelings")),
                amounts: readAmounts(
                    text("amounts"),
                    splitList(text("namedamounts"))
                ),
            };
        }
        function tableOf(name: string) {
            const bytes = others.get(`${name}.csv`);
            return bytes && readTable(bytes, today);
        }

        return {
            columns: placesOf(table, COLUMNS),
            listsOf,
            leftBehind: others.size > 0 ? [OTHER_TABLES] : [],
            records: {
                TagGroup: recordsIn(tableOf("TagGroup"), tagGroupSchema),
                ActivityTag: recordsIn(
                    tableOf("ActivityTag"),
                    activityTagSchema,
                    NEW_TAG_DEFAULTS
                ),
                Amount: recordsIn(tableOf("Amount"), amountSchema),
            },
            read(row) {
                const text = textIn(row);
                const mood = text("mood");
                const own = ownSchema.safeParse({
                    id: text("id"),
                    createdAt: text("createdat"),
                    updatedAt: text("updatedat"),
                });
                return [
                    {
                        ...readWhen(
                            text("localdate"),
                            text("localtime"),
                            today
                        ),
                        mood:
                            MOODS.find(each => each === mood.toLowerCase()) ??
                            moodWritten(mood),
                        intensity: readIntensity(text("intensity")),
                        ...listsOf(row),
                        note: text("note") || null,
                        own: own.data ?? null,
                    },
                ];
            },
        };
    },
};
