import { z } from "zod";
import type { LocalDate } from "@/domain/dates/localDate";
import type {
    Diary,
    DiaryRow,
    Lists,
    MoodChoice,
    Scale,
    WrittenMood,
} from "@/domain/import/diary";
import type { LeftBehind } from "@/domain/import/skipped";
import type { Table, TableRow } from "@/domain/import/table/table";
import { isNoValue } from "@/domain/import/values/words";
import { countOf } from "@/domain/text/wording";

/** A row of a diary. Whatever is not given is empty. */
export type RowFields = Partial<Omit<DiaryRow, "source">>;

/** How to read one file, whose items are a table's rows or the records in a list. */
export type Reader<Item> = Partial<Pick<Diary, "records" | "leftBehind">> & {
    /** Gives at least one row, so that an item which is no check-in is still reported. */
    read(item: Item): RowFields[];
    /** Without these two, moods are proposed as for any table. */
    proposeMood?(name: string): MoodChoice | undefined;
    proposeScale?(moods: readonly WrittenMood[]): Scale | null;
    /** The name of the column whose times may turn out to be unreadable. */
    timeColumn?: string;
    /** A backup cannot be split into smaller files, so only its size is limited. */
    isBackup?: boolean;
};

export type ListReader<Item = unknown> = Reader<Item> & {
    items: readonly Item[];
};

export type TableReader = Reader<TableRow> & {
    /** The places of the columns that it knows. The user is asked about any others. */
    columns: number[];
    /** Lets a long table with too many of these be refused before the rest of it is read. */
    listsOf?(row: TableRow): Partial<Lists>;
    /** The table to read, if the format had to put something right in it. */
    table?: Table;
};

/** One app's files. Each `from…` gives a reader if it recognises the file, and otherwise null. */
export type Format = {
    app: string;
    /** The names under which its zip holds the check-ins, and other files to unpack. */
    inZip?: { checkIns: string[]; others?: string[] };
    fromBytes?(bytes: Uint8Array): ListReader | null;
    fromJson?(json: unknown, today: LocalDate): ListReader | null;
    fromTable?(
        table: Table,
        today: LocalDate,
        others: ReadonlyMap<string, Uint8Array>
    ): TableReader | null;
};

/** Text in another app's JSON, which may be missing or null. */
export const optionalText = z.string().catch("");

/** A list in another app's JSON. It may be missing, and one bad item does not cost the rest. */
export const optionalList = <Item>(item: z.ZodType<Item>) =>
    z
        .array(item.nullable().catch(null))
        .catch([])
        .transform(items => items.filter(each => each !== null));

/** Whether this is a list in which some of the first records have this shape. */
export function isListOf(json: unknown, shape: z.ZodType): json is unknown[] {
    return (
        Array.isArray(json) &&
        json.slice(0, 50).some(item => shape.safeParse(item).success)
    );
}

export function attachmentsLeftBehind(checkIns: number): LeftBehind[] {
    if (checkIns === 0) return [];
    return [
        {
            title: `The photos and recordings of ${countOf(checkIns, "check-in")}`,
            detail: "A check-in in Moonpond has no place for them.",
        },
    ];
}

/** A row's `mood`, from the one name or number that was written for it. */
export function moodWritten(mood: string | number | null): string[] {
    const name = String(mood ?? "");
    return isNoValue(name) ? [] : [name];
}
