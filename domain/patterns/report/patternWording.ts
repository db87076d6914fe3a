import { formatSigned } from "@/domain/mood/formatMood";
import {
    confidenceOf,
    type Finding,
    hasGap,
    isHardToTell,
    isHeadline,
    isOnEveryDay,
    type Tested,
} from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import { capitalise, countOf, listOf } from "@/domain/text/wording";
import { wordingOf } from "./numberWording";
import type { Answer, Pattern } from "./patternReport";
import type { Subject } from "./subject";

/** Goes beside anything that is tied to a lower mood. */
export const HARDER_DAYS_CAUTION =
    "The hard day may come first. Never change medicine or care over a pattern.";

/** Goes beside anything that is marked Possible. */
export const POSSIBLE_MEANING =
    "Possible means that it passed the checks only narrowly, and may well be chance.";

export const LABELS = {
    solid: "Solid",
    likely: "Likely",
    possible: "Possible",
    early: "Too early",
    "hard-to-tell": "Hard to tell",
    "no-clear-link": "No clear link",
    "need-more-data": "Need more data",
} as const;

/** The label of a finding's r. A gap's stays "No clear link". */
export function labelOf(finding: Finding): string {
    if (isHeadline(finding)) return LABELS[confidenceOf(finding)];
    if (isHardToTell(finding)) return LABELS["hard-to-tell"];
    if (finding.tier === "early")
        return finding.why === "archived" ? "Archived" : LABELS.early;
    return finding.status === "no-clear-link" && isOnEveryDay(finding)
        ? "Nothing to compare yet"
        : LABELS[finding.status];
}

/** Null when there is no r, or too few days to show it. */
export function formatR({ r, status }: Finding): string | null {
    if (r === null || status === "need-more-data") return null;
    // 0.199 is no clear link, so it must not read as 0.20.
    const ceiling = status === "link" ? 1 : RULES.minR - 0.01;
    return formatSigned(Math.sign(r) * Math.min(Math.abs(r), ceiling), 2);
}

/** Mood points for a tag, or for one unit of a number, such as an hour of sleep. */
export function formatEffect(effect: number, subject: Subject): string {
    const points =
        subject.kind === "tag" ? effect : effect * wordingOf(subject).unit;
    return formatSigned(points, Math.abs(points) < 0.095 ? 2 : 1);
}

const directionOf = ({ r }: Finding) => ((r ?? 0) > 0 ? "brighter" : "lower");

const sizeOf = ({ effect }: Tested, subject: Subject) =>
    formatEffect(Math.abs(effect), subject).replace("+", "");

/** "0.6 brighter on average", or "0.1 lower an hour, on average". */
export function describeChange(
    finding: Finding,
    tested: Tested,
    subject: Subject
): string {
    const change = `${sizeOf(tested, subject)} ${directionOf(finding)}`;
    return subject.kind === "tag"
        ? `${change} on average`
        : `${change} ${wordingOf(subject).perUnit}, on average`;
}

/** The same as a whole sentence, for a pattern's page. */
export function explainAverage(
    finding: Finding,
    tested: Tested,
    subject: Subject
): string {
    const change = `${sizeOf(tested, subject)} ${directionOf(finding)}`;
    const scale = "on the mood scale of 1 to 5";
    if (subject.kind !== "tag")
        return `Against similar days around them, days ${whenOf(finding, subject)} were ${change} ${wordingOf(subject).perUnit}, ${scale}.`;
    const days = countOf(finding.daysWith ?? 0, "day");
    return `Your ${days} ${whenOf(finding, subject)} were ${change} than similar days around them, ${scale}.`;
}

function whenOf(
    { lag }: Finding,
    subject: Subject,
    companions: Subject[] = []
): string {
    if (subject.kind !== "tag") return wordingOf(subject).when[lag];
    const phrases = [subject, ...companions].map(({ phrase }) => phrase);
    return `${lag ? "after" : "with"} ${listOf(phrases)}`;
}

/** "Brighter with exercise", or for a gap "Brighter on average with swimming". */
export function headlineTitle({
    pattern,
    finding,
    companions,
}: Answer): string {
    const how = hasGap(finding) ? " on average" : "";
    return `${capitalise(directionOf(finding))}${how} ${whenOf(finding, pattern.subject, companions)}`;
}

const verbFor = (tested: Tested) =>
    confidenceOf(tested) === "possible" ? "may be" : "are";

/** A pattern's title, worded only as firmly as its evidence allows. */
export function patternTitle({ lead, subject, factor }: Pattern): string {
    const claim = `${directionOf(lead)} ${whenOf(lead, subject)}`;
    if (factor.archived) return `You have archived ${subject.phrase}`;
    if (isHeadline(lead)) return `Your days ${verbFor(lead)} ${claim}`;
    if (isHardToTell(lead))
        return `Something else may explain the link with ${subject.phrase}`;
    if (lead.tier === "early") return `Perhaps ${claim}`;
    if (lead.gap) return `On average, your days ${verbFor(lead.gap)} ${claim}`;
    if (lead.status === "need-more-data")
        return `Too soon to tell about ${subject.phrase}`;
    return isOnEveryDay(lead) || lead.daysWith === 0
        ? "Nothing to compare yet"
        : `No clear link with ${subject.phrase}`;
}

/** The figure behind a pattern, and how far it can be taken. */
export function describeR({ sameDay, nextDay, lead, subject }: Pattern) {
    const r = formatR(sameDay);
    const figure = (finding: Finding) =>
        `${formatR(finding)} over ${countOf(finding.n, "day")}`;
    const figures = [
        r &&
            `Pearson r is ${figure(sameDay)}${sameDay.tier ? "" : ": no clear link"}.`,
        nextDay && `With the next day's mood, r is ${figure(nextDay)}.`,
    ].filter(Boolean);
    if (figures.length === 0) return null;

    const otherWay =
        subject.kind !== "health" && lead.lag === 0
            ? "how you feel can also shape what you do"
            : "something else could be behind both";
    const limit =
        lead.status === "link" ? ` A link is not a cause: ${otherWay}.` : "";
    return figures.join(" ") + limit;
}
