import { addDays } from "@/domain/dates/localDate";
import type { PatternInput } from "@/domain/patterns/patternInput";
import { reportPatterns } from "@/domain/patterns/report/patternReport";
import { anAmount } from "./amount";
import { aTag } from "./tag";

/** A Monday. */
export const FIRST_DAY = "2026-03-02";

type Day = { mood: number; tags?: Record<string, boolean> };

/** One check-in a day from `FIRST_DAY`, with every tag that is named. */
export function patternInputOf(length: number, dayAt: (index: number) => Day) {
    const days = Array.from({ length }, (_, index) => dayAt(index));
    const ids = new Set(days.flatMap(({ tags = {} }) => Object.keys(tags)));
    return {
        entries: days.map(({ mood, tags = {} }, index) => ({
            localDate: addDays(FIRST_DAY, index),
            moodScore: mood,
            tagIds: Object.keys(tags).filter(id => tags[id]),
        })),
        tags: [...ids].map(id => ({ id })),
    };
}

/** Mood is 4 or 5 on every third day, which has these tags, and else 2 or 3. */
export function liftedEveryThirdDay(length: number, ...ids: string[]) {
    return patternInputOf(length, index => ({
        mood: (index % 3 === 0 ? 4 : 2) + Number(index % 5 < 2),
        tags: {
            ...Object.fromEntries(ids.map(id => [id, index % 3 === 0])),
            daily: true,
        },
    }));
}

/** The report on records whose tags and amounts are named after their ids. */
export function reportOn(input: PatternInput) {
    const tags = input.tags.map(tag => aTag(tag.id, tag));
    const numbers = input.numbers?.map(each => ({
        ...anAmount(each.id),
        ...each,
        archived: each.archived ?? false,
    }));
    const report = reportPatterns({ ...input, tags, numbers });
    const patternFor = (id: string) =>
        report.patterns.find(({ subject }) => subject.id === id)!;
    return { ...report, patternFor };
}
