import { LoadedPage } from "@/components/common/states/LoadedPage";
import { PlanEditor } from "@/components/tabs/tools/safetyPlan/PlanEditor";
import { PLAN_NAME } from "@/data/tools/safetyPlanWords";
import { usePlanToEdit } from "@/hooks/safetyPlan/useSafetyPlan";
import type { ScreenProps } from "@/navigation/routes";

export function EditSafetyPlanScreen({ route }: ScreenProps<"EditSafetyPlan">) {
    return (
        <LoadedPage close title={PLAN_NAME} query={usePlanToEdit()}>
            {plan => <PlanEditor initial={plan} only={route.params?.part} />}
        </LoadedPage>
    );
}
