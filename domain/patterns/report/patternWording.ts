import { HEALTH_WORDING } from "@/domain/health/healthWording";
import { formatSigned } from "@/domain/mood/formatMood";
import type { Finding, Link } from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import {
    capitalise,
    countOf,
    formatCount,
    listOf,
} from "@/domain/text/wording";
import type { HeadlineGroup, Pattern } from "./patternReport";
import type { Subject } from "./subject";

export const R_NOTE = "The further Pearson r is from 0, the closer the link.";

export const LABELS = {
    solid: "Solid",
    likely: "Likely",
    early: "Too early",
    "no-clear-link": "No clear link",
    "need-more-data": "Need more data",
} as const;

export function labelOf(finding: Finding): string {
    if (finding.tier === "early" && finding.why === "archived")
        return "Archived";
    return LABELS[finding.tier ?? finding.status];
}

/** Null when there is no r, or too few days to show it. */
export function formatR({ r, status }: Finding): string | null {
    if (r === null || status === "need-more-data") return null;
    // 0.199 is no clear link, so it must not read as 0.20.
    const ceiling = status === "link" ? 1 : RULES.minR - 0.01;
    return formatSigned(Math.sign(r) * Math.min(Math.abs(r), ceiling), 2);
}

/** Mood points for a tag, an hour of sleep, 1,000 steps or 5 beats a minute. */
function inHumanUnits(effect: number, subject: Subject): number {
    return subject.kind === "tag"
        ? effect
        : effect * HEALTH_WORDING[subject.id].unit;
}

export function formatEffect(effect: number, subject: Subject): string {
    const points = inHumanUnits(effect, subject);
    return formatSigned(points, Math.abs(points) < 0.095 ? 2 : 1);
}

/** "41 of 118 days" for a tag, "96 nights" for a health value. */
function describeDays({ n, daysWith = 0 }: Finding, subject: Subject): string {
    return subject.kind === "tag"
        ? `${formatCount(daysWith)} of ${countOf(n, "day")}`
        : countOf(n, HEALTH_WORDING[subject.id].span);
}

const directionOf = ({ r }: Link) => (r > 0 ? "brighter" : "lower");

function whenOf(
    { lag }: Link,
    subject: Subject,
    companions: Subject[] = []
): string {
    if (subject.kind === "health") return HEALTH_WORDING[subject.id].when[lag];
    const phrases = [subject, ...companions].map(({ phrase }) => phrase);
    return `${lag ? "after" : "with"} ${listOf(phrases)}`;
}

/** "Brighter with exercise". */
export function headlineTitle({
    pattern: { lead, subject },
    companions,
}: HeadlineGroup): string {
    return `${capitalise(directionOf(lead))} ${whenOf(lead, subject, companions)}`;
}

/** "+0.8 · on 41 of 118 days". */
export function headlineDetail({
    pattern: { lead, subject, nextDay },
}: HeadlineGroup): string {
    const effect = formatEffect(lead.effect, subject);
    const days = describeDays(lead, subject);
    if (subject.kind === "health")
        return `${effect} ${HEALTH_WORDING[subject.id].perUnit} · ${days}`;
    if (!nextDay) return `${effect} · on ${days}`;

    const later = `${formatEffect(nextDay.effect, subject)} the next day`;
    return lead.lag
        ? `${later} · ${countOf(lead.daysWith ?? 0, "day")}`
        : `${effect}, and ${later}`;
}

/** A pattern's title, worded only as firmly as its evidence allows. */
export function patternTitle({ lead, subject }: Pattern): string {
    if (lead.status !== "link")
        return lead.status === "need-more-data"
            ? `Too soon to tell about ${subject.phrase}`
            : `No clear link with ${subject.phrase}`;
    const claim = `${directionOf(lead)} ${whenOf(lead, subject)}`;
    return lead.tier === "early"
        ? `Perhaps ${claim}`
        : `Your days are ${claim}`;
}

/** The figure behind a pattern, and how far it can be taken. */
export function describeR({ lead, sameDay, subject }: Pattern): string | null {
    const figures = (lead.lag ? [lead, sameDay] : [lead]).flatMap(finding => {
        const r = formatR(finding);
        if (r === null) return [];
        const which =
            lead.lag === 0
                ? ""
                : finding.lag
                  ? " for the next day"
                  : " for the same day";
        return `${r} over ${countOf(finding.n, "day")}${which}`;
    });
    if (figures.length === 0) return null;

    const figure = `Pearson r ${figures.join(", and ")}.`;
    if (lead.status !== "link") return figure;
    const otherWay =
        subject.kind === "tag" && lead.lag === 0
            ? "how you feel can also shape what you do"
            : "something else could be behind both";
    return `${figure} A link, not proof of cause: ${otherWay}.`;
}
