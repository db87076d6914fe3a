import { useState } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet } from "react-native";
import { Card } from "@/components/common/card/Card";
import { stepsFor, withAmountValue } from "@/domain/amounts/amountSteps";
import { dailyValuesOf } from "@/domain/amounts/dailyAmounts";
import type { CheckInForm, RecentCheckIn } from "@/domain/checkIn/checkInForm";
import { useAmounts } from "@/hooks/amounts/useAmounts";
import { useCheckInsOn } from "@/hooks/checkIn/useCheckIns";
import { AmountStepper } from "./AmountStepper";

type Props = { control: Control<CheckInForm>; recent: RecentCheckIn[] };

/** The amounts that the user has chosen to track. */
export function AmountsCard({ control, recent }: Props) {
    const [checkInId, date] = useWatch({ control, name: ["id", "localDate"] });
    const { value: values, onChange } = useController({
        control,
        name: "amounts",
    }).field;
    const otherCheckIns = (useCheckInsOn(date).data ?? []).filter(
        checkIn => checkIn.id !== checkInId
    );
    // An archived amount shows while it has a value, and stays if that is cleared.
    const [changedIds, setChangedIds] = useState<ReadonlySet<string>>(
        new Set()
    );
    const shown = (useAmounts().data ?? []).filter(
        ({ id, archived }) => !archived || id in values || changedIds.has(id)
    );
    if (shown.length === 0) return null;

    return (
        <Card style={styles.card}>
            {shown.map(amount => (
                <AmountStepper
                    key={amount.id}
                    amount={amount}
                    steps={stepsFor(amount, recent)}
                    value={values[amount.id] ?? null}
                    restOfDay={
                        amount.perDay === "sum"
                            ? dailyValuesOf(amount, otherCheckIns).get(date)
                            : undefined
                    }
                    onChange={value => {
                        setChangedIds(new Set(changedIds).add(amount.id));
                        onChange(withAmountValue(values, amount.id, value));
                    }}
                />
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 6, paddingVertical: 10, paddingHorizontal: 14 },
});
