// Step 6. Solid, Likely or Too early, with the effect or the reason.
import type {
    EarlyReason,
    EarlySign,
    Headline,
} from "@/domain/patterns/finding";
import type { RecentDays } from "@/domain/patterns/recentDays";
import { RULES } from "@/domain/patterns/rules";
import { checkRivals, checkSkippedTags, mayBeWeekends } from "./caveats";
import { estimateDaysToSettle, estimateEffect } from "./effect";
import { shortfallOf } from "./enoughDays";
import type { RankedTrial } from "./manyTags";
import type { Candidate } from "./trial";

type Field = {
    recent: RecentDays;
    ranked: readonly RankedTrial[];
    tried: number;
};

/** The verdict on a link that cannot be tested, or null if it can. */
export function verdictIfUntestable(
    candidate: Candidate,
    recent: RecentDays
): EarlySign | null {
    const reason = reasonNotToTest(candidate);
    if (!reason) return null;
    return {
        tier: "early",
        mayBe: [],
        mayBeTagging: false,
        mayBeWeekend: mayBeWeekends(candidate, recent),
        ...candidate.link,
        ...reason,
    };
}

function reasonNotToTest({ factor, counts }: Candidate): EarlyReason | null {
    if (factor.archived) return { why: "archived" };
    const shortfall = shortfallOf(counts);
    return shortfall && { why: "few-days", shortfall };
}

export function judge(
    trial: RankedTrial,
    { recent, ranked, tried }: Field
): Headline | EarlySign {
    const rivals = checkRivals(trial, ranked);
    const tagging = checkSkippedTags(trial, recent);
    const { mayBe } = rivals;
    const { mayBeTagging } = tagging;
    const link = { mayBe, mayBeTagging, ...trial.link };
    const hasCaveat = mayBe.length > 0 || mayBeTagging;

    if (trial.passes && trial.fit && !rivals.overturned && !tagging.overturned)
        return {
            tier: !hasCaveat && isWellFounded(trial) ? "solid" : "likely",
            why: null,
            q: trial.q,
            // The trial has already taken weekends out.
            mayBeWeekend: false,
            ...link,
            ...estimateEffect(trial, trial.fit),
        };

    const mayBeWeekend = mayBeWeekends(trial, recent);
    const reason: EarlyReason =
        hasCaveat || mayBeWeekend
            ? { why: "explained" }
            : {
                  why: "chance",
                  daysToSettle: estimateDaysToSettle(trial, tried),
              };
    return { tier: "early", mayBeWeekend, ...link, ...reason };
}

function isWellFounded({ q, link, counts }: RankedTrial): boolean {
    return (
        q <= RULES.solidQ &&
        link.n >= RULES.solidDays &&
        Math.min(counts.daysWith, counts.daysWithout) >= RULES.solidDaysEachWay
    );
}
