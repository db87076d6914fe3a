import {
    PATTERN_TABLES,
    readPatternRecords,
} from "@/actions/patterns/readPatternRecords";
import { readGoalWeeks } from "@/actions/goals/readGoals";
import type { Queries } from "@/database/database";
import { listThoughtRecords } from "@/database/repositories/exercises";
import {
    listFeltCheckIns,
    listLoggedDays,
} from "@/database/repositories/longView";
import { listNights } from "@/database/repositories/sleepNights";
import { cbtProgress, goals, sleepNights } from "@/database/schema/records";
import type { DateRange, LocalDate } from "@/domain/dates/localDate";
import { summariseFeelings } from "@/domain/insights/feelingDays";
import { reportPatterns } from "@/domain/patterns/report/patternReport";
import { headingOf } from "@/domain/summary/heading";
import type { Offer } from "@/domain/summary/offer";
import { moodPart } from "@/domain/summary/parts/moodPart";
import { patternsPart } from "@/domain/summary/parts/patternsPart";
import { sleepDiaryPart } from "@/domain/summary/parts/sleepDiaryPart";
import { thoughtsPart } from "@/domain/summary/parts/thoughtsPart";
import {
    amountsPart,
    feelingsPart,
    goalsPart,
    tagsPart,
} from "@/domain/summary/parts/trackedParts";
import { letScreenDraw } from "@/domain/work/letScreenDraw";

export const SUMMARY_TABLES = [
    ...PATTERN_TABLES,
    goals,
    cbtProgress,
    sleepNights,
];

export type OfferRequest = {
    range: DateRange;
    today: LocalDate;
    /** Export outlasts Pro by some days, and patterns do not. */
    hasPatterns: boolean;
    uses24Hours: boolean;
};

/** All that a summary of these dates could hold. Nothing in it depends on another day. */
export async function readOffer(
    db: Queries,
    { range, today, hasPatterns, uses24Hours }: OfferRequest
): Promise<Offer> {
    const [records, days, felt, progress, thoughts, diary] = await Promise.all([
        readPatternRecords(db, today, range),
        listLoggedDays(db, range),
        listFeltCheckIns(db, range),
        readGoalWeeks(db, range, today),
        listThoughtRecords(db, range),
        listNights(db, range),
    ]);
    await letScreenDraw();
    return {
        ...headingOf(range, days.length, today),
        parts: [
            moodPart(days, range),
            feelingsPart(summariseFeelings(felt, "all", range).counts),
            amountsPart(records.numbers, records.health),
            tagsPart(records.tags, records.entries),
            goalsPart(progress, range),
            ...(hasPatterns ? [patternsPart(reportPatterns(records))] : []),
            thoughtsPart(thoughts, range),
            sleepDiaryPart(diary, range, uses24Hours),
        ],
    };
}
