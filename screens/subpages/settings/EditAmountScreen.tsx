import { LoadedPage } from "@/components/common/states/LoadedPage";
import { AmountSetUp } from "@/components/settings/amounts/AmountSetUp";
import { listAmounts } from "@/database/repositories/amounts";
import { useReadOnce } from "@/hooks/records/useRecords";
import type { ScreenProps } from "@/navigation/routes";

export function EditAmountScreen({ route }: ScreenProps<"EditAmount">) {
    return (
        <LoadedPage query={useReadOnce("amounts", listAmounts)}>
            {amounts => (
                <AmountSetUp
                    saved={amounts.find(({ id }) => id === route.params?.id)}
                />
            )}
        </LoadedPage>
    );
}
