// Step 6. A headline, a gap or an early sign, with the effect or the reason.
// An archived factor has counted like any other until here, and is only hidden.
import type { Backdrop } from "@/domain/patterns/backdrop";
import type {
    EarlyReason,
    EarlySign,
    Finding,
    NoLink,
    Tested,
} from "@/domain/patterns/finding";
import { RULES } from "@/domain/patterns/rules";
import { type CheckedTrial, mayBeWeekends } from "./caveats";
import { estimateDaysToSettle, estimateEffect } from "./effect";
import { type Candidate, shortfallOf } from "./enoughDays";

type Field = { backdrop: Backdrop; tried: number; hasCompany: boolean };

/** The rule of three: chance seldom gives three separate results at once, so together they need less. */
export function hasCompany(trials: readonly CheckedTrial[]): boolean {
    const separate = trials.filter(
        ({ q, isEcho }) => q <= RULES.inCompanyQ && !isEcho
    );
    return new Set(separate.map(({ factor }) => factor)).size >= RULES.company;
}

/** The verdict on a candidate with too few days for a trial. */
export function judgeUntested(
    candidate: Candidate,
    backdrop: Backdrop
): EarlySign | NoLink {
    const { factor, result } = candidate;
    if (result.status !== "link") return result;
    const reason: EarlyReason = factor.archived
        ? { why: "archived" }
        : { why: "few-days", shortfall: shortfallOf(candidate) };
    return {
        tier: "early",
        mayBe: [],
        mayBeTagging: false,
        mayBeWeekend: mayBeWeekends(candidate, backdrop),
        ...result,
        ...reason,
    };
}

export function judge(trial: CheckedTrial, field: Field): Finding {
    const { factor, result, q, mayBe, amongTaggedDays } = trial;
    const passes =
        trial.standsAlone || (field.hasCompany && q <= RULES.inCompanyQ);
    const mayBeTagging =
        amongTaggedDays === "halved" ||
        (amongTaggedDays === "untold" && passes);
    const hasCaveat = mayBe.length > 0 || mayBeTagging;
    const evidence = { q, mayBe, mayBeTagging };
    const tested: Tested | null =
        passes && trial.fit && !trial.isOverturned
            ? {
                  tier: !hasCaveat && isWellFounded(trial) ? "solid" : "likely",
                  ...evidence,
                  ...estimateEffect(trial, trial.fit),
              }
            : null;

    if (result.status !== "link")
        return tested && !factor.archived && tested.size >= RULES.minGap
            ? { gap: tested, ...result }
            : result;

    // The trial of one that passed has already taken weekends out.
    const mayBeWeekend = !tested && mayBeWeekends(trial, field.backdrop);
    const link = { mayBeWeekend, ...evidence, ...result };
    if (factor.archived) return { tier: "early", why: "archived", ...link };
    if (tested) return { why: null, ...link, ...tested };
    if (hasCaveat || mayBeWeekend)
        return { tier: "early", why: "explained", ...link };
    const daysToSettle = estimateDaysToSettle(trial, field.tried);
    return { tier: "early", why: "chance", daysToSettle, ...link };
}

function isWellFounded({ q, result, counts }: CheckedTrial): boolean {
    return (
        q <= RULES.solidQ &&
        result.n >= RULES.solidDays &&
        Math.min(counts.daysWith, counts.daysWithout) >= RULES.solidDaysEachWay
    );
}
