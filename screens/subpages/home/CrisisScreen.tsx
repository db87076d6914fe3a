import { CrisisCard } from "@/components/crisis/CrisisCard";
import { SafetyPlanLink } from "@/components/crisis/SafetyPlanLink";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import type { ScreenProps } from "@/navigation/routes";

export function CrisisScreen({ route }: ScreenProps<"Crisis">) {
    return (
        <CrisisCard isUrgent={route.params?.isUrgent} onClose={useGoBack()}>
            <SafetyPlanLink />
        </CrisisCard>
    );
}
