import { formatDate } from "@/domain/dates/format";
import { dayNumber, DAYS_PER_WEEK, isWeekend } from "@/domain/dates/localDate";
import { isGoodDay } from "@/domain/mood/goodDays";
import {
    averageOfDays,
    type DayMood,
    isHardMood,
    moodShown,
} from "@/domain/mood/moodScale";
import { listOf } from "@/domain/text/wording";

/** A report's title, and a question to reflect on that fits it. */
export type WeekStory = { title: string; question: string };

/** With fewer days than this, the title does not describe how the week went. */
const DAYS_FOR_A_SHAPE = 3;
/** This many hard days make a hard week, however good the others were. */
const DAYS_OF_A_HARD_WEEK = 3;
/** A difference worth a title: one whole face. */
const ONE_FACE = 1;

const isHard = (score: number) => isHardMood(moodShown(score));
const isHardDay = (day: DayMood) => isHard(day.average);
const isBrightDay = (day: DayMood) => isGoodDay(day.average);
const isWeekendDay = (day: DayMood) => isWeekend(dayNumber(day.localDate));
const nameOf = (day: DayMood) => formatDate(day.localDate, "weekday");
const namesOf = (days: readonly DayMood[]) => listOf(days.map(nameOf));

/** Few enough to name, and to stand out from the rest. */
const areFew = (some: readonly DayMood[], all: readonly DayMood[]) =>
    some.length > 0 && some.length <= 2 && some.length < all.length / 2;

function shapeOf(days: readonly DayMood[]) {
    const half = Math.floor(days.length / 2);
    const averages = days.map(day => day.average);
    const highest = Math.max(...averages);
    return {
        days,
        spread: highest - Math.min(...averages),
        rise:
            averageOfDays(days.slice(-half)) -
            averageOfDays(days.slice(0, half)),
        hard: days.filter(isHardDay),
        bright: days.filter(isBrightDay),
        endsBright: days.slice(-2).every(isBrightDay),
        /** The days that have the week's best face. */
        peaks: days.filter(
            day => moodShown(day.average) === moodShown(highest)
        ),
    };
}

type Shape = ReturnType<typeof shapeOf>;

function storyOfGlimpse({ days, hard }: Shape): WeekStory {
    return hard.length === days.length
        ? {
              title: `A hard ${namesOf(hard)}`,
              question: `What did you need on ${namesOf(hard)}?`,
          }
        : {
              title: `A glimpse of ${namesOf(days)}`,
              question: "What else do you remember of that week?",
          };
}

function isHardWeek({ days, hard }: Shape) {
    return (
        hard.length >= Math.min(DAYS_OF_A_HARD_WEEK, days.length / 2) ||
        isHard(averageOfDays(days))
    );
}

function storyOfHardWeek({ days, hard, endsBright }: Shape): WeekStory {
    if (endsBright)
        return {
            title: "A hard week with a brighter end",
            question: "What helped you through the hard days?",
        };
    const [first, second] = days;
    const turn = days.at(-hard.length);
    const beganWell = [first, second].every(day => day && isBrightDay(day));
    if (beganWell && turn && turn === hard[0])
        return {
            title: `A week that turned hard on ${nameOf(turn)}`,
            question: `What have you needed since ${nameOf(turn)}?`,
        };
    return {
        title: "A hard week to carry",
        question: "What would you say to a friend who had a week like this?",
    };
}

/** For a week with one or two hard days. */
function storyOfHardDays({ hard, endsBright }: Shape): WeekStory {
    const names = namesOf(hard);
    const isOne = hard.length === 1;
    if (endsBright)
        return {
            title: `${isOne ? `A hard ${names}` : "Two hard days"}, then you climbed`,
            question: `What helped after ${names}?`,
        };
    return {
        title: `${names} ${isOne ? "was the hard one" : "were the hard ones"}`,
        question: `What did you need on ${names}?`,
    };
}

function hasBrighterWeekend({ days }: Shape) {
    const weekend = days.filter(isWeekendDay);
    const weekdays = days.filter(day => !isWeekendDay(day));
    return (
        weekend.length === 2 &&
        weekend.every(day =>
            weekdays.every(other => day.average > other.average)
        ) &&
        averageOfDays(weekend) - averageOfDays(weekdays) >= ONE_FACE
    );
}

/** A week without a hard day gets the first of these that fits it. */
const EASIER_STORIES: ((week: Shape) => WeekStory | false)[] = [
    ({ days, bright }) =>
        bright.length === days.length && {
            title:
                days.length === DAYS_PER_WEEK
                    ? "Bright from start to finish"
                    : "Bright on each day you checked in",
            question: "What from this week would you like to keep?",
        },
    week =>
        hasBrighterWeekend(week) && {
            title: "Brighter at the weekend",
            question: "What part of the weekend could fit into a weekday?",
        },
    ({ rise }) =>
        rise >= ONE_FACE && {
            title: "A week that grew brighter",
            question: "What changed as the week went on?",
        },
    ({ rise }) =>
        rise <= -ONE_FACE && {
            title: "Brighter at the start",
            question: "What was different about the first few days?",
        },
    ({ days, peaks, bright }) =>
        bright.length > 0 &&
        areFew(peaks, days) && {
            title:
                peaks.length === 1
                    ? `${namesOf(peaks)} was the bright spot`
                    : `${namesOf(peaks)} shone`,
            question: `What do you want to remember of ${namesOf(peaks)}?`,
        },
    ({ days, bright }) =>
        bright.length > days.length / 2 && {
            title: "More bright days than not",
            question: "What did the brighter days have in common?",
        },
    ({ spread }) =>
        spread < ONE_FACE && {
            title: "A steady week",
            question: "What small thing stood out in a steady week?",
        },
];

const RIPPLES: WeekStory = {
    title: "A week of small ripples",
    question: "Which moment of the week has stayed with you?",
};

/**
 * `days` are the week's days with a check-in, oldest first: at least one. How hard
 * the week was is settled before its shape, so that no shape can hide a hard day.
 */
export function weekStoryOf(days: readonly DayMood[]): WeekStory {
    const week = shapeOf(days);
    if (days.length < DAYS_FOR_A_SHAPE) return storyOfGlimpse(week);
    if (isHardWeek(week)) return storyOfHardWeek(week);
    if (week.hard.length > 0) return storyOfHardDays(week);
    return EASIER_STORIES.map(tell => tell(week)).find(Boolean) || RIPPLES;
}
