import { formatDate } from "@/domain/dates/format";
import { dayNumber, DAYS_PER_WEEK, isWeekend } from "@/domain/dates/localDate";
import {
    averageOfDays,
    type DayMood,
    isHardMood,
    moodNearest,
} from "@/domain/mood/moodScale";
import { listOf } from "@/domain/text/wording";

/** A report's title, and a question to reflect on that fits it. */
export type WeekStory = { title: string; question: string };

/** With fewer days than this, the title does not describe how the week went. */
const DAYS_FOR_A_SHAPE = 3;
/** A difference worth a title: one whole face. */
const ONE_FACE = 1;

const isHard = (score: number) => isHardMood(moodNearest(score));
const isHardDay = (day: DayMood) => isHard(day.average);
const isBrightDay = (day: DayMood) =>
    ["good", "great"].includes(moodNearest(day.average));
const isWeekendDay = (day: DayMood) => isWeekend(dayNumber(day.localDate));
const nameOf = (day: DayMood) => formatDate(day.localDate, "weekday");
const namesOf = (days: readonly DayMood[]) => listOf(days.map(nameOf));

/** Few enough to name, and to stand out from the rest. */
const areFew = (some: readonly DayMood[], all: readonly DayMood[]) =>
    some.length > 0 && some.length <= 2 && some.length < all.length / 2;

function shapeOf(days: readonly DayMood[]) {
    const half = Math.floor(days.length / 2);
    // If several days tie, this is the last of them, since a recovery can only
    // start from there.
    const lowest = days.reduce((a, b) => (b.average <= a.average ? b : a));
    const highest = days.reduce((a, b) => (b.average > a.average ? b : a));
    return {
        days,
        lowest,
        average: averageOfDays(days),
        spread: highest.average - lowest.average,
        rise:
            averageOfDays(days.slice(-half)) -
            averageOfDays(days.slice(0, half)),
        hard: days.filter(isHardDay),
        bright: days.filter(isBrightDay),
        /** The days that have the week's best face. */
        peaks: days.filter(
            day => moodNearest(day.average) === moodNearest(highest.average)
        ),
    };
}

type Shape = ReturnType<typeof shapeOf>;

function climbedBack({ days, lowest }: Shape) {
    const after = days.slice(days.indexOf(lowest) + 1);
    const lastTwo = after.slice(-2);
    return (
        isHardDay(lowest) && lastTwo.length === 2 && lastTwo.every(isBrightDay)
    );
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

/** A week gets the first story that fits it. */
const STORIES: ((week: Shape) => WeekStory | false)[] = [
    ({ days }) =>
        days.length < DAYS_FOR_A_SHAPE && {
            title: `A glimpse of ${namesOf(days)}`,
            question: "What else do you remember of that week?",
        },
    week =>
        climbedBack(week) && {
            title: `A hard ${nameOf(week.lowest)}, then you climbed`,
            question: `What helped after ${nameOf(week.lowest)}?`,
        },
    ({ average }) =>
        isHard(average) && {
            title: "A heavy week to carry",
            question:
                "What would you say to a friend who had a week like this?",
        },
    ({ days, lowest }) =>
        isBrightDay(lowest) && {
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
    ({ hard, lowest }) =>
        hard.length === 1 && {
            title: `${nameOf(lowest)} was the hard one`,
            question: `What did you need on ${nameOf(lowest)}?`,
        },
    ({ days, rise }) =>
        rise >= ONE_FACE &&
        !days.slice(-2).some(isHardDay) && {
            title: "A week that grew brighter",
            question: "What changed as the week went on?",
        },
    ({ rise }) =>
        rise <= -ONE_FACE && {
            title: "Brighter at the start",
            question: "What was different about the first few days?",
        },
    ({ hard, bright }) =>
        hard.length > 1 &&
        bright.length > 1 && {
            title: "A week of ups and downs",
            question: "What set the better days apart from the harder ones?",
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
    ({ days, hard }) =>
        areFew(hard, days) && {
            title: `${namesOf(hard)} were the hard ones`,
            question: "What did those days have in common?",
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

/** `days` are the week's days with a check-in, oldest first: at least one. */
export function weekStoryOf(days: readonly DayMood[]): WeekStory {
    const shape = shapeOf(days);
    return STORIES.map(tell => tell(shape)).find(Boolean) || RIPPLES;
}
