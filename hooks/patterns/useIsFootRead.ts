import { useExperiments } from "@/hooks/experiments/useExperiments";
import { useGoals } from "@/hooks/goals/useGoals";
import { useTags } from "@/hooks/tags/useTags";

/** Reads what the foot of a pattern's page shows. True once each read has answered or failed. */
export function useIsFootRead(): boolean {
    const reads = [useGoals(), useTags(), useExperiments()];
    return !reads.some(({ isPending }) => isPending);
}
