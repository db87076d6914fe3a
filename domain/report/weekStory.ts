import { formatDate } from "../dates/format";
import { weekdayOf } from "../dates/localDate";
import { averageOfDays, type DayMood, moodNearest } from "../mood/moodScale";
import { listOf } from "../text/wording";
import { DAYS_PER_WEEK } from "./week";

/** A report's title, and a question to reflect on that fits it. */
export type WeekStory = { title: string; question: string };

/** Fewer days than this have no shape to speak of. */
const DAYS_FOR_A_SHAPE = 3;
/** A difference worth a title: one whole face. */
const ONE_FACE = 1;

const isHard = (score: number) => ["low", "awful"].includes(moodNearest(score));
const isHardDay = (day: DayMood) => isHard(day.average);
const isBright = (score: number) =>
    ["good", "great"].includes(moodNearest(score));
const isWeekend = (day: DayMood) => [6, 0].includes(weekdayOf(day.localDate));
const nameOf = (day: DayMood) => formatDate(day.localDate, "weekday");

function shapeOf(days: readonly DayMood[]) {
    const half = Math.floor(days.length / 2);
    // Of equally low days the last, since a climb can only start from there.
    const lowest = days.reduce((a, b) => (b.average <= a.average ? b : a));
    const highest = days.reduce((a, b) => (b.average > a.average ? b : a));
    return {
        days,
        lowest,
        highest,
        average: averageOfDays(days),
        spread: highest.average - lowest.average,
        rise:
            averageOfDays(days.slice(-half)) -
            averageOfDays(days.slice(0, half)),
        standsAlone: (day: DayMood) =>
            days.every(
                other =>
                    other === day ||
                    Math.abs(other.average - day.average) >= ONE_FACE
            ),
    };
}

type Shape = ReturnType<typeof shapeOf>;

function climbedBack({ days, lowest }: Shape) {
    const after = days.slice(days.indexOf(lowest) + 1);
    const lastTwo = after.slice(-2);
    return (
        isHardDay(lowest) &&
        lastTwo.length === 2 &&
        !lastTwo.some(isHardDay) &&
        isBright(averageOfDays(lastTwo))
    );
}

function hasBrighterWeekend({ days }: Shape) {
    const weekend = days.filter(isWeekend);
    const weekdays = days.filter(day => !isWeekend(day));
    return (
        weekend.length === 2 &&
        weekend.every(day =>
            weekdays.every(other => day.average > other.average)
        ) &&
        averageOfDays(weekend) - averageOfDays(weekdays) >= ONE_FACE
    );
}

/** The first that fits is told. */
const STORIES: ((week: Shape) => WeekStory | false)[] = [
    ({ days }) =>
        days.length < DAYS_FOR_A_SHAPE && {
            title: `A glimpse of ${listOf(days.map(nameOf))}`,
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
        isBright(lowest.average) && {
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
    ({ days, lowest }) =>
        days.filter(isHardDay).length === 1 && {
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
    ({ highest, standsAlone }) =>
        isBright(highest.average) &&
        standsAlone(highest) && {
            title: `${nameOf(highest)} was the bright spot`,
            question: `What do you want to remember of ${nameOf(highest)}?`,
        },
    ({ lowest, highest }) =>
        isHardDay(lowest) &&
        isBright(highest.average) && {
            title: "A week of ups and downs",
            question: "What set the better days apart from the harder ones?",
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
export function tellWeek(days: readonly DayMood[]): WeekStory {
    const shape = shapeOf(days);
    return STORIES.map(tell => tell(shape)).find(Boolean) || RIPPLES;
}
