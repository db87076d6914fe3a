// Why a pattern looks real, what else may explain it, and what would settle it.
import { formatDate, keepDatesWhole } from "@/domain/dates/format";
import {
    confidenceOf,
    type EarlySign,
    type Finding,
    isHardToTell,
    isOnEveryDay,
    type NoLink,
    type Shortfall,
    type Tested,
    testedOf,
} from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import { countOf, listOf } from "@/domain/text/wording";
import { findingsOf, type Pattern } from "./patternReport";
import { formatR, POSSIBLE_MEANING } from "./patternWording";

/** The other explanations that have been ruled out for a headline or a gap. */
export function testsPassed(tested: Tested): string[] {
    return [
        "Not just weekends",
        `Not just a ${tested.effect > 0 ? "good" : "hard"} stretch`,
        tested.mayBe.length === 0 && "Not explained by your other tags",
        confidenceOf(tested) !== "possible" && "Unlikely to be chance",
    ].filter(test => test !== false);
}

export function checksTitle(finding: Finding): string {
    const tested = testedOf(finding);
    if (!tested) return "The figures";
    return confidenceOf(tested) === "possible"
        ? "Why this may be real"
        : "Why this looks real";
}

const MOST_RIVALS = 3;

type Caveat = { doubt: string; remedy: string };

/** What else may explain the findings on a pattern's page, each once. */
export function caveatsOf(pattern: Pattern): Caveat[] {
    const all = findingsOf(pattern).flatMap(each => caveatsFor(each, pattern));
    return [...new Map(all.map(caveat => [caveat.doubt, caveat])).values()];
}

function caveatsFor(finding: Finding, { subject, rivals }: Pattern): Caveat[] {
    const caveats: Caveat[] = [];
    const names = rivals
        .filter(({ lag }) => lag === finding.lag)
        .map(
            ({ subject: rival, isDayBefore }) =>
                rival.phrase + (isDayBefore ? " the day before" : "")
        );
    if (names.length > 0)
        caveats.push({
            doubt: `May just be ${names.slice(0, MOST_RIVALS).join(" or ")}`,
            remedy: isHardToTell(finding)
                ? "They often come together. Once that is allowed for, no clear difference is left."
                : "They often come together, so days with only one of them would tell.",
        });
    if (finding.tier && finding.mayBeWeekend)
        caveats.push({
            doubt: "May just be weekends",
            remedy:
                subject.kind === "tag"
                    ? "It follows the week, and so does your mood. Days with and without it, both midweek and at weekends, would tell."
                    : "It follows the week, and so does your mood. Weeks that break the routine would tell.",
        });
    if ((finding.tier ? finding : finding.gap)?.mayBeTagging)
        caveats.push({
            doubt: "May just be the days you add tags",
            remedy: "Your mood differs on days with no tags at all. Choosing a tag or two on those days would tell.",
        });
    return caveats;
}

/** What a headline's or a gap's label means for its future. Null if there is nothing to add. */
export function describeConfidence(tested: Tested): string | null {
    const confidence = confidenceOf(tested);
    if (confidence === "possible") return POSSIBLE_MEANING;
    const hasCaveat = tested.mayBeTagging || tested.mayBe.length > 0;
    return confidence === "likely" && !hasCaveat
        ? "If it holds over more days, it will become Solid."
        : null;
}

/** Says why a pattern is not a headline, and what it still needs. */
export function outlookOf(pattern: Pattern): string | null {
    const { lead, factor } = pattern;
    if (factor.archived)
        return "What you archive is left out of your patterns. Restore it to see how it stands.";
    if (lead.status !== "link") return withoutLink(lead, pattern);
    return lead.tier === "early" ? whileEarly(lead) : null;
}

/** The tag could be a medicine, so wanting days without it must not read as advice. */
const KEEP_AS_IS = "Don't skip anything just to get days without it.";

function withoutLink(finding: NoLink, { subject }: Pattern): string {
    const { status, n, r, daysWith, firstUsed } = finding;
    if (isOnEveryDay(finding) && firstUsed && n > 1) {
        const began = keepDatesWhole(formatDate(firstUsed, "dayMonthYear"));
        return `You began using it on ${began}, and it has been on every day that you have checked in since. So there is nothing to compare yet. ${KEEP_AS_IS}`;
    }
    if (status === "need-more-data") {
        const days = countOf(RULES.minDays - n, "more day");
        const what = {
            tag: "a check-in",
            amount: "a value",
            health: "both a check-in and a reading",
        }[subject.kind];
        return `It can be measured after ${days} with ${what}.`;
    }
    if (daysWith === 0) return "You haven't used this tag yet.";
    if (r === null)
        return "It or your mood has been the same every day, so there is nothing to compare.";
    if (testedOf(finding))
        return `It is too rare, or the difference too small, to shape your mood overall. So its r of ${formatR(finding)} still reads “no clear link”.`;
    if (daysWith !== undefined && daysWith < RULES.minDaysEachWay)
        return `It is on only ${countOf(daysWith, "day")} so far. Looking for a difference takes at least ${RULES.minDaysEachWay}.`;
    return "Any difference here could be chance or a passing stretch. Something small or rare can still matter to you.";
}

function whileEarly(sign: EarlySign): string | null {
    switch (sign.why) {
        case "few-days":
            return `It can be tested after ${describeShortfall(sign.shortfall)}.${sign.shortfall.daysWithout > 0 ? ` ${KEEP_AS_IS}` : ""}`;
        case "chance":
            return sign.daysToSettle === null
                ? "It could be chance or a passing stretch. The difference would need to grow, and hold from week to week."
                : `It could be chance. If it keeps up, ${describeWait(sign.daysToSettle)} could settle it.`;
        case "archived":
        case "explained":
            // More days would not settle it.
            return null;
    }
}

function describeShortfall({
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
    ]);
}

/** The estimate is rough, so its words are too. */
function describeWait(days: number): string {
    if (days <= 18) return "a couple more weeks";
    if (days <= 45) return "about another month";
    return days <= 135 ? "a few more months" : "many more months";
}

/** Roughly what share of the evidence is in, for a sign that could be chance. */
export function evidenceShareOf({ lead }: Pattern): number | null {
    if (lead.tier !== "early" || lead.why !== "chance") return null;
    return lead.n / (lead.n + (lead.daysToSettle ?? Infinity));
}
