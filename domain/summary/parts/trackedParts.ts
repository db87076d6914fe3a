// The parts that count what was tracked: feelings, amounts, tags and goals.
import { READY_AMOUNTS } from "@/domain/amounts/amountForm";
import {
    formatAmountValue,
    formatWithUnit,
} from "@/domain/amounts/amountWording";
import { type DateRange, weekOf } from "@/domain/dates/localDate";
import {
    type ActivityTag,
    BUILT_IN_TAGS,
    tagLabel,
} from "@/domain/entities/activityTag";
import type { Amount } from "@/domain/entities/amount";
import { HEALTH_VALUES, type HealthDaily } from "@/domain/entities/healthDaily";
import { isOwnFeeling } from "@/domain/feelings/feelingChoice";
import type { GoalProgress } from "@/domain/goals/goalWeeks";
import { describeTarget } from "@/domain/goals/goalWording";
import { HEALTH_WORDING } from "@/domain/health/healthWording";
import type { FeelingCount } from "@/domain/insights/feelingDays";
import { countEach } from "@/domain/lists/countEach";
import type {
    DailyNumber,
    ScoredCheckIn,
} from "@/domain/patterns/patternInput";
import { mean } from "@/domain/statistics/mean";
import { type Candidate, type Part, partOf } from "@/domain/summary/offer";
import { countTagDays } from "@/domain/tags/countTagDays";
import { nameKey } from "@/domain/text/names";
import { countOf } from "@/domain/text/wording";

const NONE = "None on these dates";
/** It is said either way, so that it does not show whether something is held back. */
const NOT_ALL = "Not always the whole list.";

const SHIPPED_NAMES = new Set(
    [...Object.values(BUILT_IN_TAGS), ...Object.values(READY_AMOUNTS)].map(
        ({ name }) => nameKey(name)
    )
);

/** Whether the user wrote the name or the unit of a tag or an amount. */
export const isOwnName = (name: string, unit: string | null = null) =>
    unit !== null || !SHIPPED_NAMES.has(nameKey(name));

function listPart(
    key: string,
    label: string,
    detail: string,
    candidates: Candidate[],
    note?: string
): Part {
    return partOf({
        key,
        label,
        detail: candidates.length > 0 ? detail : NONE,
        candidates,
        section: { note },
        isHalfWidth: true,
    });
}

export function feelingsPart(counts: readonly FeelingCount[]): Part {
    const candidates = counts.map(({ word, days, strongDays }) => ({
        key: nameKey(word),
        isPrivate: isOwnFeeling(word),
        row: {
            text: word,
            value:
                countOf(days, "day") +
                (strongDays > 0 ? `, ${strongDays} strong` : ""),
        },
    }));
    return listPart(
        "feelings",
        "Feelings",
        "On how many days",
        candidates,
        `${NOT_ALL} Strong is 4 or 5 out of 5.`
    );
}

/** An average, with how many days it rests on and their lowest and highest. */
function averageRow(
    name: string,
    values: number[],
    span: string,
    format: (value: number) => string,
    formatEnd = format
) {
    const [lowest, highest] = [Math.min(...values), Math.max(...values)];
    const spread =
        lowest < highest
            ? `, from ${formatEnd(lowest)} to ${formatEnd(highest)}`
            : "";
    return {
        text: name,
        value: format(mean(values) ?? 0),
        details: [countOf(values.length, span) + spread],
    };
}

export function amountsPart(
    amounts: readonly (Amount & DailyNumber)[],
    health: readonly HealthDaily[]
): Part {
    const tracked = amounts
        .filter(({ values }) => values.length > 0)
        .map(amount => ({
            key: amount.id,
            isPrivate: isOwnName(amount.name, amount.unit),
            row: averageRow(
                amount.name,
                amount.values.map(({ value }) => value),
                "day",
                // An average has no more digits than it can stand behind.
                value =>
                    formatWithUnit(
                        amount,
                        Number(value.toFixed(Math.abs(value) < 1 ? 2 : 1))
                    ),
                value => formatAmountValue(amount, value)
            ),
        }));
    const measured = HEALTH_VALUES.flatMap(key => {
        const { name, span, format } = HEALTH_WORDING[key];
        const values = health.flatMap(day => day[key] ?? []);
        if (values.length === 0) return [];
        return {
            key,
            isPrivate: true,
            row: averageRow(`${name} (health app)`, values, span, format),
        };
    });
    return listPart(
        "amounts",
        "Sleep and amounts",
        "Daily averages",
        [...tracked, ...measured],
        "Averages of the days that have a value."
    );
}

export function tagsPart(
    tags: readonly ActivityTag[],
    checkIns: readonly ScoredCheckIn[]
): Part {
    const daysWith = countTagDays(checkIns);
    const candidates = tags
        .map(tag => ({ tag, days: daysWith.get(tag.id) ?? 0 }))
        .filter(({ days }) => days > 0)
        .sort((a, b) => b.days - a.days)
        .map(({ tag, days }) => ({
            key: tag.id,
            isPrivate: isOwnName(tag.name),
            row: { text: tagLabel(tag), value: countOf(days, "day") },
        }));
    return listPart("tags", "Tags", "On how many days", candidates, NOT_ALL);
}

/** A week that reaches outside the dates is not counted, since its outcome tells of other days. */
export function goalsPart(
    goals: readonly GoalProgress[],
    { from, to }: DateRange
): Part {
    const candidates = goals.flatMap(({ goal, tag, weeks }) => {
        const counted = weeks.filter(
            ({ weekStart, outcome }) =>
                weekStart >= from &&
                weekOf(weekStart).to <= to &&
                ["kept", "missed", "unknown"].includes(outcome)
        );
        const latest = counted.at(-1);
        if (!latest) return [];
        const outcomes = countEach(counted.map(week => week.outcome));
        const unknown = outcomes.get("unknown");
        const hasChanged = counted.some(week => week.target !== latest.target);
        return {
            key: goal.id,
            isPrivate: isOwnName(tag.name),
            row: {
                text: tagLabel(tag),
                value: `Kept ${outcomes.get("kept") ?? 0} of ${countOf(counted.length, "week")}`,
                details: [
                    describeTarget(goal.direction, latest.target) +
                        (hasChanged ? ", since it last changed" : ""),
                    ...(unknown
                        ? [`${countOf(unknown, "week")} had too few check-ins`]
                        : []),
                ],
            },
        };
    });
    const part = listPart(
        "goals",
        "Goals",
        "How many weeks you kept them",
        candidates,
        "Whole weeks, Monday to Sunday."
    );
    return candidates.length > 0
        ? part
        : { ...part, detail: "None with a whole week in these dates" };
}
