import { Button } from "@/components/common/buttons/Button";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { Loaded } from "@/components/common/states/Loaded";
import { AmountsToPick } from "@/components/settings/amounts/AmountsToPick";
import { TrackedAmounts } from "@/components/settings/amounts/TrackedAmounts";
import { useAmounts } from "@/hooks/amounts/useAmounts";
import type { ScreenProps } from "@/navigation/routes";

export function AmountsScreen({ navigation }: ScreenProps<"Amounts">) {
    return (
        <Screen
            header={<PageHeader title="Your amounts" />}
            footer={
                <Button
                    tone="secondary"
                    icon="plus"
                    label="New amount"
                    onPress={() => navigation.navigate("EditAmount")}
                />
            }
        >
            <Loaded query={useAmounts()}>
                {amounts => (
                    <>
                        <TrackedAmounts
                            amounts={amounts.filter(amount => !amount.archived)}
                        />
                        <AmountsToPick amounts={amounts} />
                    </>
                )}
            </Loaded>
        </Screen>
    );
}
