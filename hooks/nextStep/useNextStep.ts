import { findCheckIn } from "@/database/repositories/moodEntries";
import { listToolTallies } from "@/database/repositories/toolSessions";
import { moodEntries, toolSessions } from "@/database/schema/records";
import { canOfferUntangle } from "@/domain/cbt/untangle";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import type { ToolSession } from "@/domain/entities/toolSession";
import { type NextStep, nextStepFor } from "@/domain/nextStep/nextStep";
import { awaitAll } from "@/domain/work/awaitAll";
import { useRecords } from "@/hooks/records/useRecords";

export type NextStepOffer = {
    checkIn: MoodEntry | null;
    step: NextStep;
    /** In the check-in's note or feelings, or in what was noticed while grounding. */
    showsRisk: boolean;
};

/** What to offer after a check-in, or after a tool that `madeWorse`. Undefined until it is read. */
export function useNextStep(
    checkInId: string | undefined,
    madeWorse?: Pick<ToolSession, "kind" | "note">
): NextStepOffer | undefined {
    const { data } = useRecords({
        key: ["nextStep", checkInId],
        from: [moodEntries, toolSessions],
        read: db =>
            awaitAll({
                checkIn: checkInId
                    ? findCheckIn(db, checkInId)
                    : Promise.resolve(null),
                tallies: listToolTallies(db),
            }),
    });
    if (!data) return undefined;
    const { checkIn, tallies } = data;
    const words = [
        checkIn?.note,
        ...(checkIn?.feelings ?? []),
        madeWorse?.note,
    ];
    return {
        checkIn,
        step: nextStepFor(checkIn, tallies, madeWorse?.kind),
        showsRisk: !canOfferUntangle(words.join("\n")),
    };
}
