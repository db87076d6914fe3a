import { scoreOf } from "@/domain/entities/moodEntry";
import { Refusal } from "@/domain/errors/Refusal";
import { moodNearest } from "@/domain/mood/moodScale";
import { mean } from "@/domain/statistics/mean";
import { listOf } from "@/domain/text/wording";
import type {
    Diary,
    DiaryRow,
    ImportAnswers,
    MoodChoice,
    WrittenMood,
} from "./diary";
import { isOnScale, moodOnScale } from "./scale";
import { fold, quoted } from "./text";
import { readNumber } from "./values/numbers";

/** Spellings that differ only in letter case are one mood, under the first of them. */
export function listMoods(
    counts: Iterable<readonly [name: string, count: number]>,
    propose: (name: string) => MoodChoice | undefined
): WrittenMood[] {
    const moods = new Map<string, WrittenMood>();
    for (const [name, count] of counts) {
        const key = fold(name);
        const mood = moods.get(key) ?? {
            name,
            count: 0,
            value: readNumber(name),
            proposal: propose(name) ?? null,
        };
        mood.count += count;
        moods.set(key, mood);
    }
    return [...moods.values()];
}

/**
 * The moods that are matched one by one: every name, and any number that is off
 * the scale. Those without a proposal come first, and the rest from best to worst.
 */
export function namedMoods(
    diary: Diary,
    answers: ImportAnswers
): WrittenMood[] {
    const scale = answers.scale ?? diary.scale;
    const rank = ({ proposal }: WrittenMood) =>
        proposal === null
            ? Number.MAX_VALUE
            : proposal === "skip"
              ? 0
              : scoreOf(proposal);
    return diary.moods
        .filter(({ value }) => !scale || !isOnScale(value, scale))
        .sort((a, b) => rank(b) - rank(a) || b.count - a.count);
}

/** The user's answer, or else the place on the scale, or else the proposal. */
export function choiceFor(
    { name, value, proposal }: WrittenMood,
    diary: Diary,
    answers: ImportAnswers
): MoodChoice | null {
    const answer = answers.moods.get(name);
    if (answer !== undefined) return answer;
    const scale = answers.scale ?? diary.scale;
    return scale && isOnScale(value, scale)
        ? moodOnScale(value, scale)
        : proposal;
}

/**
 * Gives a function that finds a row's mood. Several names in one row give their
 * average. Refuses while a name has neither an answer nor a proposal.
 */
export function moodFinder(diary: Diary, answers: ImportAnswers) {
    const open = diary.moods.filter(mood => !choiceFor(mood, diary, answers));
    if (open.length > 0) {
        const names = listOf(open.map(({ name }) => quoted(name)));
        throw new Refusal(`Choose a face for these moods first: ${names}.`);
    }
    const choices = new Map(
        diary.moods.map(mood => [
            fold(mood.name),
            choiceFor(mood, diary, answers),
        ])
    );

    return ({ mood }: DiaryRow): MoodChoice | null => {
        if (typeof mood === "string") return mood;
        if (mood.length === 0) return null;
        const average = mean(
            mood.flatMap(name => {
                const choice = choices.get(fold(name));
                return choice && choice !== "skip" ? scoreOf(choice) : [];
            })
        );
        return average === null ? "skip" : moodNearest(average);
    };
}
