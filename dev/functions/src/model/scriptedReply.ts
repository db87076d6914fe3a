import type { RelayRequest } from "@/domain/relay/contract";
import { HELP_MARKER } from "@/functions/src/relay/helpMarker";
import type { ChatMessage } from "@/functions/src/relay/model/model";
import {
    currentTopic,
    isSubject,
    normalise,
    showsRisk,
    topicOf,
} from "./readMessage";
import { GOOD_NEWS, SOMEONE } from "./script/feelings";
import {
    AFTER_CRISIS,
    CRISIS_REPLY,
    FIXED_ANSWERS,
    OFF_SCRIPT,
    UNSURE,
} from "./script/fixedAnswers";
import { ANY_TOPIC, type Topic } from "./script/topic";
import { factsIn, notesAfter } from "./scriptedNotes";

type Background = Pick<RelayRequest<"coachReply">, "memory" | "moods">;

const ASKS_FOR_NOTES =
    /\byou (remember|know about me)|\bwhat('s| is| was) my (\S+ )?(name|called)|\bwhat did (i (say|tell)|we talk)/;
const ASKS_ABOUT_WEEK =
    /\bhow (has|have|was|is|'s) (my (moods?|week)|i been)\b/;
const ASKS_FOR_ADVICE =
    /\b(what (should|can|could|do) i (do|try)|how (do|can|should) i|advice|tips?\b|suggest|any ideas|a different step|what would (you do|help))/;

const LOW_DAY = 2.5;
const GOOD_DAY = 3.5;

const countDays = ({ moods }: Background, test: (mood: number) => boolean) =>
    moods.filter(mood => mood !== null && test(mood)).length;

const isHeavyWeek = (background: Background) =>
    countDays(background, mood => mood < LOW_DAY) >= 3;

function describeWeek(background: Background): string {
    const days = countDays(background, () => true);
    if (days === 0) return "I have no check-ins from the last week to go on.";
    if (countDays(background, mood => mood < LOW_DAY) > days / 2)
        return "Your check-ins from the last week have been mostly low.";
    return countDays(background, mood => mood >= GOOD_DAY) > days / 2
        ? "Your check-ins from the last week have been mostly good."
        : "Your check-ins from the last week have been somewhere in the middle.";
}

function recite(notes: string[]): string {
    if (notes.length === 0) return "I have no notes about you yet.";
    return `Here is what I have noted:\n\n- ${notes.join("\n- ")}`;
}

/** A first reply shows that the memory and the week's moods arrived. */
function openingFor(topic: Topic | undefined, background: Background): string {
    if (!topic || topic === GOOD_NEWS) return "";
    if (background.memory.split("\n").some(note => isAbout(note, topic)))
        return "This has come up before. ";
    return isHeavyWeek(background) ? "It has been a hard week already. " : "";
}

const isAbout = (note: string, topic: Topic) =>
    note === topic.note || (isSubject(topic) && topicOf(note) === topic);

export function scriptedReply(
    background: Background,
    turns: ChatMessage[]
): string {
    const heard = turns.flatMap(({ role, content }) =>
        role === "user" ? content : []
    );
    const latest = normalise(heard.at(-1) ?? "");
    if (showsRisk(latest)) return `${HELP_MARKER} ${CRISIS_REPLY}`;

    const someone = heard
        .map(text => SOMEONE.exec(normalise(text))?.[1])
        .findLast(Boolean);
    const lastUse = (line: string) =>
        turns.findLastIndex(({ content }) => content.endsWith(line));
    const freshest = (lines: string[]) =>
        lines
            .map(line =>
                line.replace("{them}", someone ? `your ${someone}` : "them")
            )
            .reduce((a, b) => (lastUse(b) < lastUse(a) ? b : a));

    const fixed = Object.values(FIXED_ANSWERS).find(({ words }) =>
        words.test(latest)
    );
    const isAfterCrisis = heard.slice(-1 - AFTER_CRISIS.length).some(showsRisk);
    if (isAfterCrisis && fixed !== FIXED_ANSWERS.identity)
        return freshest(AFTER_CRISIS);
    if (fixed) return fixed.reply;
    if (ASKS_FOR_NOTES.test(latest))
        return recite(notesAfter(background.memory, heard.slice(0, -1)));
    if (ASKS_ABOUT_WEEK.test(latest))
        return `${describeWeek(background)}\n\nHow has it felt to you?`;

    const topic = currentTopic(heard);
    if (!topic && factsIn(latest).length > 0)
        return "I'll keep that in mind.\n\nWhat would you like to talk through?";
    if (UNSURE.words.test(latest) && lastUse(UNSURE.reply) < 0)
        return UNSURE.reply;

    const { replies, step } = topic ?? ANY_TOPIC;
    if (ASKS_FOR_ADVICE.test(latest)) return freshest([step, ANY_TOPIC.step]);
    if (!topicOf(latest) && OFF_SCRIPT.words.test(latest))
        return OFF_SCRIPT.reply;
    return (
        (heard.length === 1 ? openingFor(topic, background) : "") +
        freshest([...replies, step, ...ANY_TOPIC.replies.slice(1)])
    );
}
