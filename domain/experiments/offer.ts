// Whether an experiment may begin, and with which habit.
import { z } from "zod";
import { isWithin, lastDays, type LocalDate } from "@/domain/dates/localDate";
import type { ActivityTag } from "@/domain/entities/activityTag";
import type { Experiment } from "@/domain/entities/experiment";
import {
    meansLessCare,
    namesHarm,
    namesTreatment,
} from "@/domain/goals/goalSafety";
import {
    averageOfDays,
    type DayMood,
    isHardMood,
    moodNearest,
} from "@/domain/mood/moodScale";
import { assessRisk } from "@/domain/risk/assessRisk";
import { findNamed } from "@/domain/text/names";
import { oneLine } from "@/domain/text/spacing";
import { hasEnded } from "./plan";

export const NOTE_LIMIT = 60;
/** How far back "now" reaches in "something you seldom do now". */
export const RECENT_DAYS = 28;
const HARD_DAYS = 3;
/** Fewer days with a tag than this say nothing about how usual it is. */
const USUAL_FROM = 5;

export const experimentFormSchema = z.object({
    note: z
        .string()
        .transform(oneLine)
        .pipe(
            z.string().max(NOTE_LIMIT, `Keep this to ${NOTE_LIMIT} characters.`)
        ),
    isEveryday: z
        .boolean()
        .refine(Boolean, "Please confirm that it's a small, everyday habit."),
});

export type ExperimentForm = z.infer<typeof experimentFormSchema>;

export type OfferFacts = {
    today: LocalDate;
    experiments: readonly Experiment[];
    /** The days with a check-in among the last `RECENT_DAYS`. */
    recentDays: readonly DayMood[];
    /** On how many of those each tag was used, by its id. */
    tagDays: ReadonlyMap<string, number>;
};

export type Obstacle = { title: string; message: string };

const OBSTACLES = {
    oneAtATime: {
        title: "One at a time",
        message: "Finish or stop your experiment before you begin another.",
    },
    hardDays: {
        title: "Not just now",
        message:
            "The last few days have been hard, and you don't need one more thing to do. Experiments will be here when things ease.",
    },
    untestable: {
        title: "Not one to test",
        message:
            "Experiments are for small, everyday habits. Medicine, care, alcohol, food and sleep shouldn't be left to chance.",
    },
    usual: {
        title: "You already do this a lot",
        message:
            "It's on most of your recent days, so the other days would be much the same. Choose something you seldom do.",
    },
} satisfies Record<string, Obstacle>;

/** True while the last three days average low or worse. */
export function areHardDays({
    recentDays,
    today,
}: Pick<OfferFacts, "recentDays" | "today">): boolean {
    const range = lastDays(HARD_DAYS, today);
    const days = recentDays.filter(day => isWithin(day.localDate, range));
    return days.length > 0 && isHardMood(moodNearest(averageOfDays(days)));
}

/** A list knows only some names, so the user confirms as well. */
function isUntestable(name: string): boolean {
    return (
        namesTreatment(name) ||
        namesHarm(name) ||
        meansLessCare(name, "at-least") ||
        assessRisk(name).level !== "none"
    );
}

/** A tag, or the name of one that is yet to be made. */
export type Habit = { id?: string; name: string };

export function findTagFor(
    { id, name }: Habit,
    tags: readonly ActivityTag[]
): ActivityTag | undefined {
    return tags.find(tag => tag.id === id) ?? findNamed(tags, name);
}

/** Why no experiment can begin now, or none with this habit. Null if one can. */
export function obstacleTo(facts: OfferFacts, habit?: Habit): Obstacle | null {
    if (areHardDays(facts)) return OBSTACLES.hardDays;
    if (!facts.experiments.every(hasEnded)) return OBSTACLES.oneAtATime;
    if (!habit) return null;
    if (isUntestable(habit.name)) return OBSTACLES.untestable;
    const days = facts.tagDays.get(habit.id ?? "") ?? 0;
    const isUsual = days >= USUAL_FROM && 2 * days > facts.recentDays.length;
    return isUsual ? OBSTACLES.usual : null;
}
