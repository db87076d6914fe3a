import { LoadedPage } from "@/components/common/states/LoadedPage";
import { AmountEditor } from "@/components/settings/amounts/AmountEditor";
import { listAmounts } from "@/database/repositories/amounts";
import { useReadOnce } from "@/hooks/records/useRecords";
import type { ScreenProps } from "@/navigation/routes";

export function EditAmountScreen({ route }: ScreenProps<"EditAmount">) {
    return (
        <LoadedPage query={useReadOnce("amounts", listAmounts)}>
            {amounts => (
                <AmountEditor
                    saved={amounts.find(({ id }) => id === route.params?.id)}
                />
            )}
        </LoadedPage>
    );
}
