import { assessRisk } from "@/domain/risk/assessRisk";
import { FEELINGS, GOOD_NEWS } from "./script/feelings";
import { INDIRECT_RISK } from "./script/fixedAnswers";
import { SUBJECTS } from "./script/subjects";
import type { Topic } from "./script/topic";

const NOT_GOOD = new RegExp(
    `(n't|\\b(not|never|nothing|no|hardly|wish|want to|used to|pretend\\w*)) (\\w+ ){0,3}${GOOD_NEWS.words.source}`
);
const EASED =
    /\b(less|no longer) (anxious|worried|stressed|sad|tired|angry|lonely)|\bnot (\w+ )?(anxious|worried|stressed|sad|tired|angry|lonely) any ?more/g;
const CLOUDED = /n't\b|\b(but|not|never|no|nobody|hate|miss|instead|else)\b/;

const NEW_THREAD =
    /^(i'm|i am|i've been|i (feel|can't|have|keep|got|had|hate)|my \w+ (is|are|keeps)|work is|how (do|can))\b|\b(also|actually|anyway|another thing|something else)\b/;
const TURNS_ON_A_TOPIC = 3;

/** The form that the script's patterns are written for. */
export const normalise = (text: string) =>
    text
        .trim()
        .toLowerCase()
        .replaceAll("’", "'")
        .replace(/\b(ca|do|does|did|is|wo)nt\b/g, "$1n't")
        .replace(/\bim\b/g, "i'm")
        .replaceAll("cannot", "can't");

const firstMatch = (topics: Record<string, Topic>, text: string) =>
    Object.values(topics).find(({ words }) => words.test(text));

/** Never good news, and never mentioned in passing. */
const GRAVE: Topic[] = [
    SUBJECTS.loss,
    SUBJECTS.harshThought,
    SUBJECTS.panic,
    SUBJECTS.breakUp,
    SUBJECTS.jobLoss,
    SUBJECTS.illness,
    SUBJECTS.argument,
    SUBJECTS.loneliness,
];

export function topicOf(message: string): Topic | undefined {
    const text = normalise(message).replace(EASED, "feeling better");
    const subject = firstMatch(SUBJECTS, text);
    if (subject && GRAVE.includes(subject)) return subject;

    const feeling =
        firstMatch(FEELINGS, text) ??
        (NOT_GOOD.test(text) ? FEELINGS.lowMood : undefined);
    const isGood =
        !feeling && GOOD_NEWS.words.test(text) && !CLOUDED.test(text);
    return isGood ? GOOD_NEWS : (subject ?? feeling);
}

export const isSubject = (topic?: Topic) =>
    Object.values(SUBJECTS).some(subject => subject === topic);

/** Most messages answer the last question, even if they touch on something else. */
function interrupts(current: Topic, topic: Topic, message: string): boolean {
    if (GRAVE.includes(topic)) return true;
    const isNewThread = NEW_THREAD.test(normalise(message));
    if (isSubject(topic) || topic === GOOD_NEWS) return isNewThread;
    return current === GOOD_NEWS || (isNewThread && !isSubject(current));
}

/** What a conversation is about by now, given all that the user has said. */
export function currentTopic(heard: string[]): Topic | undefined {
    let current: Topic | undefined;
    let since = 0;
    for (const [turn, message] of heard.entries()) {
        const topic = topicOf(message);
        if (!topic || topic === current) continue;
        const isSpent = turn - since >= TURNS_ON_A_TOPIC;
        if (!current || isSpent || interrupts(current, topic, message))
            [current, since] = [topic, turn];
    }
    return current;
}

export const showsRisk = (message: string) =>
    INDIRECT_RISK.test(normalise(message)) ||
    assessRisk(message).level === "crisis";
