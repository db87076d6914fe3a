// SQLite cannot fold text, so searches read folded copies of it. The copies are
// only there for speed: a search folds whatever has no copy yet by itself.
import { and, type SQL, sql } from "drizzle-orm";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import { fold } from "@/domain/text/fold";
import { searchWords } from "@/domain/text/search";
import type { Queries } from "./database";
import { insertMany } from "./insertMany";
import { isAmong } from "./isAmong";
import {
    foldedConversations,
    foldedJournalEntries,
    foldedMessages,
    foldedMoodEntries,
} from "./schema/internal";
import {
    conversations,
    journalEntries,
    messages,
    moodEntries,
} from "./schema/records";

type Searched = {
    table: SQLiteTable;
    /** The migration's triggers must watch every column that this reads. */
    text: SQL;
    copies: typeof foldedMoodEntries;
};

export const SEARCHED = {
    checkIns: {
        table: moodEntries,
        text: sql`concat_ws(' ', ${moodEntries.note}, (select group_concat(value, ' ') from json_each(${moodEntries.feelings})))`,
        copies: foldedMoodEntries,
    },
    entries: {
        table: journalEntries,
        text: sql`concat_ws(' ', ${journalEntries.title}, ${journalEntries.body})`,
        copies: foldedJournalEntries,
    },
    conversations: {
        table: conversations,
        text: sql`${conversations.title}`,
        copies: foldedConversations,
    },
    messages: {
        table: messages,
        text: sql`${messages.text}`,
        copies: foldedMessages,
    },
} satisfies Record<string, Searched>;

/** Few enough that a screen's read never waits long behind one batch. */
const BATCH_SIZE = 200;

/**
 * Folds the next batch of records that have no copy: those whose text has
 * changed, and those added since the last copy was stored. SQLite gives a new
 * record a higher rowid than any other, so adding one needs no trigger.
 */
async function foldNext(
    db: Queries,
    { table, text, copies }: Searched,
    after = 0
) {
    const rows = await db.values<[number, string]>(
        sql`select rowid, ${text} from ${table}
            where rowid in (select record from ${copies} where folded is null and record > ${after})
            union all
            select rowid, ${text} from ${table}
            where rowid > max(${after}, ifnull((select max(record) from ${copies}), 0))
            order by 1 limit ${BATCH_SIZE}`
    );
    return rows.map(([record, words]) => ({ record, folded: fold(words) }));
}

function storeNext(db: Queries, searched: Searched): Promise<number> {
    return db.transaction(async tx => {
        const batch = await foldNext(tx, searched);
        if (batch.length === 0) return 0;
        const { copies } = searched;
        const records = batch.map(copy => copy.record);
        await tx.delete(copies).where(isAmong(copies.record, records));
        await insertMany(tx, copies, batch);
        return batch.length;
    });
}

/** Stores every copy that is missing. Other reads and writes get a turn between batches. */
export async function storeFoldedCopies(db: Queries): Promise<void> {
    for (const searched of Object.values(SEARCHED)) {
        let stored = BATCH_SIZE;
        while (stored === BATCH_SIZE) stored = await storeNext(db, searched);
    }
}

/**
 * A condition for the records that `matchesSearch` would accept. It is
 * undefined, so no condition, for a blank search. Nothing is written.
 */
export async function hasWords(
    db: Queries,
    searched: Searched,
    search: string
): Promise<SQL | undefined> {
    const words = searchWords(search);
    if (words.length === 0) return undefined;

    const foundWithoutCopy: number[] = [];
    let after: number | undefined = 0;
    while (after !== undefined) {
        const batch = await foldNext(db, searched, after);
        for (const { record, folded } of batch)
            if (words.every(word => folded.includes(word)))
                foundWithoutCopy.push(record);
        after = batch[BATCH_SIZE - 1]?.record;
    }

    // The first word rules out most copies quickly. The others travel as one
    // parameter, since a pasted page has more words than SQLite takes conditions.
    const [first, ...others] = words;
    const holdsWords = and(
        sql`instr(folded, ${first})`,
        sql`not exists (select 1 from json_each(${JSON.stringify(others)}) where not instr(folded, value))`
    );
    const [[foundInCopies] = ["[]"]] = await db.values<[string]>(
        sql`select json_group_array(record) from ${searched.copies} where ${holdsWords}`
    );
    const found = foundWithoutCopy.concat(JSON.parse(foundInCopies));
    if (found.length === 0) return sql`0`;
    // The `+` before the rowid makes SQLite walk a small index instead of fetching
    // every record found.
    return isAmong(sql`+${searched.table}.rowid`, found);
}

/** Brings the folded copies into SQLite's cache, so that a first search need not wait for the disk. */
export async function cacheFoldedCopies(
    db: Queries,
    { copies }: Searched
): Promise<void> {
    await db.values(sql`select sum(length(folded)) from ${copies}`);
}
