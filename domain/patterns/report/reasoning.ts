// Why a pattern looks real, what else may explain it, and what would settle it.
import {
    type EarlySign,
    type Finding,
    type Headline,
    isHeadline,
    type NoLink,
    type Shortfall,
} from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import { countOf, listOf } from "@/domain/text/wording";
import type { Pattern } from "./patternReport";
import { formatR, labelOf } from "./patternWording";
import type { Subject } from "./subject";

/** The other explanations that have been ruled out for this headline. */
export function testsPassed({ r, mayBe }: Headline): string[] {
    return [
        "Not just weekends",
        `Not just a ${r > 0 ? "good" : "hard"} stretch`,
        ...(mayBe.length === 0 ? ["Not explained by your other tags"] : []),
        "Unlikely to be chance",
    ];
}

type Caveat = { doubt: string; remedy: string };

export function caveatsOf({ lead, subject, rivals }: Pattern): Caveat[] {
    if (lead.status !== "link") return [];
    const caveats = rivals.map(({ subject: rival, isDayBefore }) => ({
        doubt: `May just be ${rival.phrase}${isDayBefore ? " the day before" : ""}`,
        remedy: "They often come together, so days with only one of them would tell.",
    }));
    if (lead.mayBeWeekend)
        caveats.push({
            doubt: "May just be weekends",
            remedy:
                subject.kind === "tag"
                    ? "It follows the week, and so does your mood. Days with and without it, both midweek and at weekends, would tell."
                    : "It follows the week, and so does your mood. Weeks that break the routine would tell.",
        });
    if (lead.mayBeTagging)
        caveats.push({
            doubt: "May just be the days you add tags",
            remedy: "Your mood differs on days with no tags at all. Adding a tag or two on those days would tell.",
        });
    return caveats;
}

/** Says how far a pattern has got and what it still needs. Null if it is settled. */
export function outlookOf(pattern: Pattern): string | null {
    const { lead, subject } = pattern;
    if (lead.status !== "link") return withoutLink(lead, subject);
    if (!isHeadline(lead)) return whileEarly(lead);
    return lead.tier === "likely" && caveatsOf(pattern).length === 0
        ? "If it holds over more days, it will become Solid."
        : null;
}

function withoutLink(
    { status, n, r, daysWith }: NoLink,
    subject: Subject
): string {
    if (status === "need-more-data") {
        const days = countOf(RULES.minDays - n, "more day");
        const what =
            subject.kind === "tag"
                ? "a check-in"
                : "both a check-in and a reading";
        return `It can be measured after ${days} with ${what}.`;
    }
    if (daysWith === 0)
        return "You haven't used this tag yet, so there is nothing to compare.";
    if (daysWith === n)
        return "It is on every day, so there are no days without it to compare.";
    if (r === null)
        return "It or your mood has been the same every day, so there is nothing to compare.";
    return `It and your mood don't move together closely enough to call it a link: that takes an r of ${RULES.minR} either way. Something small or rare can still matter to you.`;
}

function whileEarly(sign: EarlySign): string | null {
    switch (sign.why) {
        case "archived":
            return "Archived tags aren't tested. Bring it back to have it tested again.";
        case "few-days":
            return `It can be tested after ${describeShortfall(sign.shortfall)}.`;
        case "chance":
            return sign.daysToSettle === null
                ? "It could be chance or a passing stretch. The gap would need to grow, and hold from week to week."
                : `It could be chance. If it keeps up, ${describeWait(sign.daysToSettle)} could settle it.`;
        case "explained":
            // More days would not settle it. Its caveats say what would.
            return null;
    }
}

function describeShortfall({
    days,
    daysWith,
    daysWithout,
    stretches,
}: Shortfall): string {
    const more = (count: number, which: string) =>
        count > 0 ? [`${countOf(count, "more day")} ${which}`] : [];
    const withIt = Math.max(daysWith, stretches);
    return listOf([
        ...more(withIt, stretches > 0 ? "with it, spread apart" : "with it"),
        ...more(daysWithout, "without it"),
        ...more(days - withIt - daysWithout, "of check-ins"),
    ]);
}

/** The estimate is rough, so its words are too. */
function describeWait(days: number): string {
    if (days <= 18) return "a couple more weeks";
    if (days <= 45) return "about another month";
    return days <= 135 ? "a few more months" : "many more months";
}

/** The one thing to say about an early sign in a list. */
export function nextStepOf(pattern: Pattern): string | null {
    const [caveat] = caveatsOf(pattern);
    const outlook = outlookOf(pattern);
    return caveat ? `${caveat.doubt}. ${outlook ?? caveat.remedy}` : outlook;
}

/** A finding's label in the list, with whatever would make it misleading by itself. */
export function describeStanding(pattern: Pattern, finding: Finding): string {
    const label = labelOf(finding);
    const notes = [
        finding.lag
            ? `Next day: ${label}, r ${formatR(finding)}`
            : `${pattern.nextDay ? "Same day: " : ""}${label}`,
        pattern.factor.archived && finding.status !== "link" && "Archived",
        finding.daysWith === 0 && "Not used yet",
        finding.lag === pattern.lead.lag && caveatsOf(pattern)[0]?.doubt,
    ];
    return notes.filter(Boolean).join(" · ");
}

/** Roughly what share of the evidence is in, for a sign that could be chance. */
export function evidenceShareOf({ lead }: Pattern): number | null {
    if (lead.tier !== "early" || lead.why !== "chance") return null;
    const tested = Math.min(lead.n, RULES.recentDays);
    return tested / (tested + (lead.daysToSettle ?? Infinity));
}
