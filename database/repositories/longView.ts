import { between, lte, max, min, type SQL, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { readPacked } from "@/database/readPacked";
import { moodEntries } from "@/database/schema/records";
import type { DateRange, LocalDate } from "@/domain/dates/localDate";
import type { LoggedDay } from "@/domain/insights/dayGroup";
import type { FeltCheckIn } from "@/domain/insights/feelingDays";
import type { TimedCheckIn } from "@/domain/insights/longView";

const {
    localDate,
    localTime,
    createdAt,
    moodScore,
    intensity,
    feelings,
    tagIds,
} = moodEntries;

/** From the first check-in to the last one up to today. Null if there is none. */
export async function findJournalSpan(
    db: Queries,
    today: LocalDate
): Promise<DateRange | null> {
    // SQLite takes a lone min or max straight from the index.
    const endOf = async (end: SQL<string | null>) => {
        const [row] = await db
            .select({ end })
            .from(moodEntries)
            .where(lte(localDate, today));
        return row?.end;
    };
    const [from, to] = await Promise.all([
        endOf(min(localDate)),
        endOf(max(localDate)),
    ]);
    return from && to ? { from, to } : null;
}

const within = ({ from, to }: DateRange) =>
    sql`${moodEntries} where ${between(localDate, from, to)}`;

export function listLoggedDays(db: Queries, range: DateRange) {
    return readPacked<LoggedDay>(
        db,
        { localDate: sql`local_date`, average: sql`average` },
        sql`(select ${localDate}, avg(${moodScore}) as average from ${within(range)} group by ${localDate})`
    );
}

export function listTimedCheckIns(db: Queries, range: DateRange) {
    return readPacked<TimedCheckIn>(
        db,
        { localDate, localTime, createdAt, moodScore },
        within(range)
    );
}

export function listFeltCheckIns(db: Queries, range: DateRange) {
    return readPacked<FeltCheckIn>(
        db,
        {
            localDate,
            intensity,
            feelings: sql`json(${feelings})`,
            tagIds: sql`json(${tagIds})`,
        },
        within(range)
    );
}
