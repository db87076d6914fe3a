import type { LocalDate } from "@/domain/dates/localDate";
import type { Mood } from "@/domain/entities/moodEntry";
import { Refusal } from "@/domain/errors/Refusal";
import {
    type Details,
    type Diary,
    type DiaryRow,
    type ImportAnswers,
    joinDetails,
} from "./diary";
import { moodFinder } from "./moods";
import type { Skipped, SkipReason } from "./skipped";

export type SettledRow = Details &
    Pick<DiaryRow, "localTime" | "partOfDay" | "own"> & {
        localDate: LocalDate;
        mood: Mood;
    };

/**
 * Sorts a diary's rows into check-ins and skipped rows. It refuses while a
 * question has neither an answer nor a proposal.
 */
export function settleDiary(diary: Diary, answers: ImportAnswers) {
    const { choices, proposal } = diary.dates;
    const order =
        choices.find(choice => choice.order === answers.dateOrder)?.order ??
        proposal;
    if (!order) {
        throw new Refusal(
            `A date like ${diary.dates.example} can be read more than one way. Say which part comes first.`
        );
    }
    const moodOf = moodFinder(diary, answers);
    const checkIns: SettledRow[] = [];
    const skipped: Skipped[] = [];
    const detailsByDate = new Map<LocalDate, DiaryRow[]>();
    const ownIds = new Set<string>();
    const skip = ({ source }: DiaryRow, reason: SkipReason) =>
        skipped.push({ ...source, reason });

    for (const row of diary.rows) {
        const localDate = row.date[order];
        const mood = moodOf(row);
        if (row.kind === "other") skip(row, "other-kind");
        else if (!localDate) skip(row, "bad-date");
        else if (row.kind === "detail") {
            const details = detailsByDate.get(localDate) ?? [];
            details.push(row);
            detailsByDate.set(localDate, details);
        } else if (!mood) skip(row, "no-mood");
        else if (mood === "skip") skip(row, "mood-skipped");
        else {
            // A row that was copied in a spreadsheet is a check-in of its own.
            const own = row.own && ownIds.has(row.own.id) ? null : row.own;
            if (own) ownIds.add(own.id);
            const {
                localTime,
                partOfDay,
                intensity,
                tags,
                feelings,
                amounts,
                note,
            } = row;
            checkIns.push({
                localDate,
                localTime,
                partOfDay,
                mood,
                intensity,
                tags,
                feelings,
                amounts,
                note,
                own,
            });
        }
    }

    for (const checkIn of checkIns) {
        const details = detailsByDate.get(checkIn.localDate);
        if (details) Object.assign(checkIn, joinDetails([checkIn, ...details]));
        detailsByDate.delete(checkIn.localDate);
    }
    for (const row of [...detailsByDate.values()].flat()) skip(row, "no-mood");
    return { checkIns, skipped: skipped.sort((a, b) => a.record - b.record) };
}
