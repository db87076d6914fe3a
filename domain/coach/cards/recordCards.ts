// What each kind of record puts on its card. Only the fields that are named here
// can reach the model: no health value or amount is among them.
import { textIn, thoughtRecordOf } from "@/domain/cbt/exerciseRecords";
import { formatTime } from "@/domain/dates/format";
import { weekOf } from "@/domain/dates/localDate";
import { type ActivityTag, tagLabel } from "@/domain/entities/activityTag";
import type { CbtProgress } from "@/domain/entities/cbtProgress";
import { MAX_RATING } from "@/domain/entities/fields";
import type { JournalEntry } from "@/domain/entities/journalEntry";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import type { WeeklyReport } from "@/domain/entities/weeklyReport";
import { describeMoodAndFeelings } from "@/domain/feelings/feelingWording";
import { formatMood } from "@/domain/mood/formatMood";
import type { DailyTable } from "@/domain/patterns/dailyTable";
import { isFirm } from "@/domain/patterns/finding";
import { compareDays } from "@/domain/patterns/report/comparison";
import { describeComparison } from "@/domain/patterns/report/comparisonWording";
import {
    goesWithHarderDays,
    type Pattern,
} from "@/domain/patterns/report/patternReport";
import {
    HARDER_DAYS_CAUTION,
    patternTitle,
} from "@/domain/patterns/report/patternWording";
import { describeBasis } from "@/domain/reports/reportWording";
import type { ReportDay } from "@/domain/reports/week";
import type { WeekStory } from "@/domain/reports/weekStory";
import { isInvisible } from "@/domain/text/spacing";
import { listOf } from "@/domain/text/wording";
import { dayOnCard } from "./cardDates";
import type { CardSource } from "./cardSource";

type NamedTag = Pick<ActivityTag, "id" | "name">;

const namesOf = (tags: readonly NamedTag[]) => tags.map(tagLabel).join(", ");

const labelled = (label: string, words: string | null) =>
    words ? `${label}: ${words}` : "";

export function checkInCard(
    checkIn: MoodEntry,
    allTags: readonly NamedTag[],
    uses24Hours: boolean
): CardSource {
    const { localDate, localTime, tagIds, note } = checkIn;
    const tags = namesOf(allTags.filter(({ id }) => tagIds.includes(id)));
    const time = localTime && formatTime(localTime, uses24Hours);
    return {
        kind: "checkIn",
        when: [dayOnCard(localDate), time].filter(Boolean).join(", "),
        facts: [
            [describeMoodAndFeelings(checkIn), tags]
                .filter(Boolean)
                .join(" · "),
        ],
        writing: note && !isInvisible(note) ? `“${note.trim()}”` : "",
    };
}

export function entryCard(entry: JournalEntry): CardSource {
    return {
        kind: "entry",
        when: dayOnCard(entry.localDate),
        facts: [entry.title ?? ""],
        writing: entry.body,
    };
}

/** The insight alone, without the entry that it is about. */
export function insightCard(entry: JournalEntry): CardSource | null {
    if (!entry.insight) return null;
    return {
        kind: "insight",
        when: dayOnCard(entry.localDate),
        facts: [],
        writing: entry.insight,
    };
}

/** Even the title of a pattern about a health value or an amount would tell of it. */
export const canTalkAbout = ({ subject }: Pattern) => subject.kind === "tag";

/** It names no other explanation, since that could be a health value. */
const UNPROVEN =
    "Not proven: any difference may be chance, or come from something else.";

export function patternCard(
    pattern: Pattern,
    table: DailyTable
): CardSource | null {
    if (!canTalkAbout(pattern)) return null;
    const days = compareDays(pattern, pattern.lead, table);
    const others = days?.isNearby ? "the days around them" : "other days";
    return {
        kind: "pattern",
        facts: [
            patternTitle(pattern),
            days ? `${describeComparison(days)} on ${others}` : "",
            isFirm(pattern.lead) ? "" : UNPROVEN,
            goesWithHarderDays(pattern) ? HARDER_DAYS_CAUTION : "",
        ],
    };
}

type ReportedWeek = {
    report: WeeklyReport;
    days: readonly ReportDay[];
    story: WeekStory;
    bestTags: readonly NamedTag[];
    hardestTags: readonly NamedTag[];
};

export function reportCard(week: ReportedWeek): CardSource {
    const { from, to } = weekOf(week.report.weekStart);
    return {
        kind: "report",
        when: `${dayOnCard(from)} to ${dayOnCard(to)}`,
        facts: [
            week.story.title,
            `Average ${formatMood(week.report.avgMood)} of 5 · ${describeBasis(week.days)}`,
            labelled("On the best days", namesOf(week.bestTags)),
            labelled("On the hardest days", namesOf(week.hardestTags)),
        ],
    };
}

/** Only the thought record, even if it is part of a programme's session with other answers. */
export function thoughtRecordCard(attempt: CbtProgress): CardSource | null {
    const record = thoughtRecordOf(attempt);
    if (!record) return null;
    const ratings = (["before", "after"] as const).flatMap(when =>
        record[when] === null ? [] : `${record[when]} ${when}`
    );
    return {
        kind: "thoughtRecord",
        when: dayOnCard(record.date),
        facts: [],
        writing: [
            labelled("What happened", textIn(attempt, "situation")),
            labelled("Thought", record.thought),
            labelled("Feeling", record.feeling),
            labelled(`Strength out of ${MAX_RATING}`, listOf(ratings)),
            labelled("Balanced thought", record.balancedThought),
        ].join("\n"),
    };
}
