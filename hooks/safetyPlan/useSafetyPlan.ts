import { useIsFocused } from "@react-navigation/native";
import { savePlan } from "@/actions/safetyPlan/savePlan";
import type { Queries } from "@/database/database";
import {
    hasSafetyPlan,
    listPlanLines,
} from "@/database/repositories/safetyPlan";
import { safetyPlanLines } from "@/database/schema/records";
import { type Plan, planOf } from "@/domain/safetyPlan/plan";
import { useActionContext } from "@/hooks/contexts";
import { useDraft } from "@/hooks/records/useDraft";
import { useReadOnce, useRecords } from "@/hooks/records/useRecords";

const readPlan = async (db: Queries) => planOf(await listPlanLines(db));

/** False until it is known, and if the read fails. */
export function useHasSafetyPlan(): boolean {
    const { data } = useRecords({
        key: ["hasSafetyPlan"],
        from: [safetyPlanLines],
        read: hasSafetyPlan,
        renews: useIsFocused(),
    });
    return data ?? false;
}

export function useSafetyPlan() {
    return useRecords({
        key: ["safetyPlan"],
        from: [safetyPlanLines],
        read: readPlan,
    });
}

export const usePlanToEdit = () => useReadOnce("safetyPlan", readPlan);

/** The plan has no Save button: each change is written straight to its lines. */
export function usePlanDraft(initial: Plan) {
    const { ids } = useActionContext();
    return useDraft<Plan>({
        keepIn: (context, plan) => savePlan({ ...context, ids }, plan, initial),
        initial,
    });
}
