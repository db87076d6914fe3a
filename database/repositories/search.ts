import {
    and,
    between,
    eq,
    inArray,
    type SQL,
    sql,
    type SQLWrapper,
} from "drizzle-orm";
import type { Queries } from "@/database/database";
import { isAmong } from "@/database/isAmong";
import type { Page } from "@/database/page";
import { journalEntries, moodEntries } from "@/database/schema/records";
import { cacheFoldedCopies, hasWords, SEARCHED } from "@/database/textSearch";
import type { LocalDate } from "@/domain/dates/localDate";
import { JOURNAL_TYPES } from "@/domain/entities/journalEntry";
import { isSameFeeling } from "@/domain/feelings/feelingChoice";
import {
    asDayRecords,
    type DayRecord,
    inTimeOrder,
} from "@/domain/history/dayRecord";
import type { Found } from "@/domain/search/foundWording";
import {
    findsCheckIns,
    findsEntries,
    isFiltered,
    type SearchFilter,
} from "@/domain/search/searchFilter";
import { listFeelingUses } from "./feelings";

export type FoundDay = {
    date: LocalDate;
    /** Newest first. */
    rows: DayRecord[];
    /** The count for the whole search. Only the first page of a filtered search has it. */
    found?: Found;
};

const NEVER = sql`0`;
const allOf = (...conditions: (SQL | undefined)[]) =>
    and(...conditions) ?? sql`1`;

const isInDates = (date: SQLWrapper, { dates }: SearchFilter) =>
    dates ? between(date, dates.from, dates.to) : undefined;

/** An import can bring the same feeling in another letter case, so every spelling counts. */
async function hasFeelings(db: Queries, feelings: string[]) {
    if (feelings.length === 0) return undefined;
    const used = (await listFeelingUses(db)).map(use => use.word);
    return and(
        ...feelings.map(feeling => {
            const spellings = used.filter(word => isSameFeeling(word, feeling));
            return sql`exists (select 1 from json_each(${moodEntries.feelings}) where ${inArray(sql`value`, spellings)})`;
        })
    );
}

async function isCheckInFound(db: Queries, filter: SearchFilter) {
    if (!findsCheckIns(filter)) return NEVER;
    const { words, moods, feelings, tagIds } = filter;
    return allOf(
        isInDates(moodEntries.localDate, filter),
        await hasWords(db, SEARCHED.checkIns, words),
        moods.length > 0 ? inArray(moodEntries.mood, moods) : undefined,
        ...tagIds.map(
            id => sql`instr(${moodEntries.tagIds}, ${JSON.stringify(id)})`
        ),
        await hasFeelings(db, feelings)
    );
}

async function isEntryFound(db: Queries, filter: SearchFilter) {
    if (!findsEntries(filter)) return NEVER;
    const type = JOURNAL_TYPES.find(each => each === filter.scope);
    return allOf(
        isInDates(journalEntries.localDate, filter),
        await hasWords(db, SEARCHED.entries, filter.words),
        type && eq(journalEntries.type, type)
    );
}

async function countFound(
    db: Queries,
    checkInIsFound: SQL,
    entryIsFound: SQL
): Promise<Found | undefined> {
    const [found] = await db
        .select({
            days: sql<number>`count(distinct local_date)`,
            from: sql<LocalDate>`min(local_date)`,
            to: sql<LocalDate>`max(local_date)`,
            checkIns: sql<number>`sum(is_check_in)`,
            entries: sql<number>`sum(not is_check_in)`,
        })
        .from(
            sql`(select local_date, 1 as is_check_in from ${moodEntries} where ${checkInIsFound}
                union all select local_date, 0 from ${journalEntries} where ${entryIsFound})`
        );
    return found;
}

/** A page of the days that have a match, newest first. */
export async function searchDays(
    db: Queries,
    filter: SearchFilter,
    { limit, offset }: Page
): Promise<FoundDay[]> {
    const checkInIsFound = await isCheckInFound(db, filter);
    const entryIsFound = await isEntryFound(db, filter);
    const page = await db.values<[LocalDate]>(
        sql`select local_date from ${moodEntries} where ${checkInIsFound}
            union select local_date from ${journalEntries} where ${entryIsFound}
            order by 1 desc limit ${limit} offset ${offset}`
    );
    const dates = page.flat();
    if (dates.length === 0) return [];

    const checkIns = await db
        .select()
        .from(moodEntries)
        .where(and(isAmong(moodEntries.localDate, dates), checkInIsFound));
    const entries = await db
        .select()
        .from(journalEntries)
        .where(and(isAmong(journalEntries.localDate, dates), entryIsFound));
    const rows = inTimeOrder([
        ...asDayRecords("checkIn", checkIns),
        ...asDayRecords("entry", entries),
    ]).reverse();
    const found =
        offset === 0 && isFiltered(filter)
            ? await countFound(db, checkInIsFound, entryIsFound)
            : undefined;
    return dates.map(date => ({
        date,
        found,
        rows: rows.filter(row => row.record.localDate === date),
    }));
}

/** Fetches the text that a search will read. */
export async function warmUpSearch(db: Queries): Promise<void> {
    await Promise.all([
        cacheFoldedCopies(db, SEARCHED.checkIns),
        cacheFoldedCopies(db, SEARCHED.entries),
    ]);
}
