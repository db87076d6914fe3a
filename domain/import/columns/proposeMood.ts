import { MOOD_QUESTIONS } from "@/data/import/headingWords";
import { type Heading, headingWords } from "@/domain/import/table/headings";
import { readMeasure } from "@/domain/import/values/numbers";
import {
    levelNamed,
    partOfDayNamed,
    proposeMood,
} from "@/domain/import/values/words";
import { holdsTicks, isMostly, type Profile, shareOf } from "./profile";
import { holdsLabels } from "./proposeText";

/** The part of the day in a heading such as "Mood (evening)". */
export const partOfDayIn = ({ words }: Heading) =>
    words.map(partOfDayNamed).find(part => part !== undefined);

const nameWithoutTime = ({ heading }: Profile) =>
    heading.words.filter(word => partOfDayNamed(word) === undefined).join();

const staysWithin = (profile: Profile, size: number) =>
    isMostly(profile, value => {
        const measure = readMeasure(value);
        return measure?.unit === "" && Math.abs(measure.value) <= size;
    });

const holdsLevels = (profile: Profile) =>
    shareOf(profile, value => readMeasure(value) ?? levelNamed(value)) >= 0.5;

const isOtherMeasure = ({ heading }: Profile) =>
    heading.mentions(
        "measure",
        "duration",
        "hours",
        "intensity",
        "otherTime"
    ) || heading.is("rowNumber", "week", "month");

const QUESTIONS = MOOD_QUESTIONS.split(",").map(
    question => ` ${headingWords(question).join(" ")} `
);

const asksForMood = ({ words }: Heading) =>
    QUESTIONS.some(question => ` ${words.join(" ")} `.includes(question));

/** Signs that a column holds the mood, the surest first. */
const SIGNS: ((profile: Profile) => boolean)[] = [
    each => each.heading.is("mood") && holdsLevels(each),
    each =>
        each.heading.mentions("mood") &&
        each.heading.saysOnly("mood", "rating") &&
        holdsLevels(each),
    each => each.heading.is("mood") && holdsLabels(each, "nothing"),
    each =>
        each.heading.mentions("mood") &&
        !isOtherMeasure(each) &&
        holdsLevels(each),
    each =>
        asksForMood(each.heading) && !isOtherMeasure(each) && holdsLevels(each),
    each =>
        each.heading.mentions("feelings") &&
        !isOtherMeasure(each) &&
        holdsLevels(each),
    each =>
        each.heading.saysOnly("rating") &&
        !each.heading.is("day") &&
        holdsLevels(each),
    each => each.heading.mentions("mood") && holdsLabels(each, "nothing"),
    each => !isOtherMeasure(each) && shareOf(each, levelNamed) > 0.5,
    each =>
        (each.heading.is("mood", "feelings") || asksForMood(each.heading)) &&
        holdsLabels(each, "nothing"),
    // A count of something has days with none, and most scales of mood start at 1.
    each =>
        !isOtherMeasure(each) &&
        staysWithin(each, 10) &&
        each.numbers.every(number => number !== 0 && Number.isInteger(number)),
    each => !isOtherMeasure(each) && shareOf(each, proposeMood) > 0.5,
    each => !isOtherMeasure(each) && staysWithin(each, 10),
    each => !isOtherMeasure(each) && staysWithin(each, 100),
    each => each.heading.is("mood"),
];

/** One column, or one for each part of the day. Empty if none holds a mood. */
export function findMoods(profiles: readonly Profile[]): Profile[] {
    const candidates = profiles.filter(
        each => each.heading.is("mood") || !holdsTicks(each)
    );
    const isTimed = ({ heading }: Profile) =>
        partOfDayIn(heading) !== undefined;
    for (const sign of SIGNS) {
        const found = candidates.filter(sign);
        const wholeDay = found.find(each => !isTimed(each));
        if (wholeDay) return [wholeDay];
        const name = found[0] && nameWithoutTime(found[0]);
        if (name !== undefined)
            return candidates.filter(
                each => isTimed(each) && nameWithoutTime(each) === name
            );
    }
    // Short words that are all there is beside the date are moods in a language that we do not know.
    return profiles.length === 1
        ? candidates.filter(
              each =>
                  each.numbers.length === 0 &&
                  !isOtherMeasure(each) &&
                  !each.heading.mentions("note", "title", "tags") &&
                  holdsLabels(each, "nothing")
          )
        : [];
}
