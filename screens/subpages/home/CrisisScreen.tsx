import { CrisisCard } from "@/components/crisis/CrisisCard";
import { useGoBack } from "@/hooks/app/useGoBack";
import type { ScreenProps } from "@/navigation/routes";

export function CrisisScreen({ route }: ScreenProps<"Crisis">) {
    return (
        <CrisisCard isUrgent={route.params?.isUrgent} onClose={useGoBack()} />
    );
}
