import type { z } from "zod";
import type { DateRange } from "@/domain/dates/localDate";

export type Field<Item> = keyof Item & string;

/** A field that refers to another kind of record. It holds an id, a list of ids, or values by id. */
export type Reference<Item, Name extends string = string> = {
    field: Field<Item>;
    to: Name;
    /**
     * A CSV column that gives the names behind the ids, so that the table can be
     * read on its own.
     */
    namesColumn: string;
    /** Set if the record means nothing without the other. An import that lacks the other skips it, for this reason. */
    ifMissing?: "no-conversation" | "no-tag";
};

/** All that export, import, backup and counts need to know about one kind of record. */
export type Descriptor<Item, Name extends string = string> = {
    schema: z.ZodType<Item> & { shape: object };
    /** What the app calls one of them, and several if that is more than an added "s". */
    noun: readonly [one: string, many?: string];
    /** The field by which two copies are the same record. */
    key: Field<Item>;
    /** The field that names it, where other records refer to it. */
    nameField?: Field<Item>;
    /** The field by which an export of chosen dates picks it. `orInstant` stands in where that is null. */
    date?: { field: Field<Item>; is: "day" | "week"; orInstant?: Field<Item> };
    /**
     * Set if it goes on after its `date`, so that an export picks it by any day on
     * which it ran. `values` are by the day from which each holds, and null is a pause.
     */
    runs?: { values: Field<Item>; until: Field<Item> };
    /**
     * For an export of some dates: new values for the fields that would reveal
     * other days. `parts` are the record's exported parts, such as a conversation's
     * messages, in order. Instants can be left alone, because `keepToDates` moves
     * them into the range.
     */
    withinDates?(
        record: Item,
        range: DateRange,
        parts: readonly unknown[]
    ): Partial<Item>;
    /** For an export of these kinds of record: new values for the fields that quote another kind. */
    withinTypes?(record: Item, types: readonly string[]): Partial<Item>;
    /** Files list the records by these fields, and then as they were stored. */
    order?: readonly Field<Item>[];

    /** Its free text, blanked as an export without notes holds it. */
    blankWriting: Partial<Item>;
    /**
     * The record is useless without its free text, so it is not imported from an
     * export without notes.
     */
    isMostlyWriting?: true;
    /** A field that files add to say whether a model wrote the text beside it. */
    aiMark?: { name: string; after: Field<Item>; of(record: Item): boolean };

    /** A complete export holds every kind. This says when a selection holds this one. */
    selected:
        /** The user ticks a row with this label. */
        | { by: "choice"; label: string }
        | { by: "choiceOf"; other: Name }
        /** Only those that a selected record refers to, since a name can be private. `without` blanks any other names that it holds. */
        | { by: "reference"; without?: Partial<Item> }
        | { by: "nothing" };
    references?: readonly Reference<Item, Name>[];
    /** The record that it is a part of, and cannot be stored without. */
    parent?: Reference<Item, Name>;

    /**
     * What to keep when a file has a record that is stored already. It returns
     * `ours` itself to change nothing. Unless the file `hasNotes`, a blank note
     * in it is not an edit.
     */
    merge(ours: Item, theirs: Item, file: { hasNotes: boolean }): Item;
    /** Its merge keeps all of both copies, so an import reports an addition and not an edit. */
    mergesByAdding?: true;
    /**
     * A key, such as a tag's name. Two records with the same key are one, even if
     * their ids differ, unless `nameKeysAmong` tells their names apart.
     */
    sameWhen?(record: Item): string;
    /** Set if the user can merge two records of this kind into one. It needs `sameWhen`. */
    joining?: {
        join(kept: Item, merged: Item): Item;
        /**
         * The records that were merged into this one. A file's copy of one of them
         * counts as this one.
         */
        joinedInto(record: Item): Item[];
        /** What becomes of a stored record that a file has merged away, since records here may still refer to it. */
        setAside: Partial<Item>;
    };
    /** Fields to correct in a record that comes from a file. */
    onArrival?(record: Item): Partial<Item>;
    /** It comes along with other records, so an import's counts leave it out. */
    isUncounted?: true;
    /** True for what is left of a removed record. An import's counts leave it out. */
    isRemoved?(record: Item): boolean;
    /** What an import says that it adds, where a count would read oddly. */
    addedAs?: string;
};
