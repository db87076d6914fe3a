import { useState } from "react";
import { Platform, StyleSheet, type TextInputProps, View } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { Chip } from "@/components/common/chip/Chip";
import { ChipGroup } from "@/components/common/chip/ChipGroup";
import { Field } from "@/components/common/field/Field";
import { Dialog } from "@/components/common/overlay/Dialog";
import { colors } from "@/constants/colors";
import { formatAmountValue } from "@/domain/amounts/amountWording";
import { readTypedAmount, type Unreadable } from "@/domain/amounts/typedAmount";
import type { Amount } from "@/domain/entities/amount";

type Props = {
    amount: Amount;
    value: number | null;
    choices: number[];
    onChoose: (value: number | null) => void;
    onClose: () => void;
};

const KEYPADS: Record<Amount["kind"], TextInputProps["keyboardType"]> = {
    count: "number-pad",
    hours: "decimal-pad",
    scale: "decimal-pad",
    // None of the number pads on iOS has a minus sign.
    number: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
};

/** Sets an amount: tap a usual value, type any other, or leave it blank. */
export function AmountValueDialog({
    amount,
    value,
    choices,
    onChoose,
    onClose,
}: Props) {
    const { name, kind, unit } = amount;
    const initial = String(value ?? "");
    const [typed, setTyped] = useState(initial);
    const [unreadable, setUnreadable] = useState<Unreadable | null>(null);
    const hasChoices = choices.length > 0;

    function choose(chosen: number | null) {
        onChoose(chosen);
        onClose();
    }

    function finish() {
        if (typed === initial) return onClose();
        const result = readTypedAmount(kind, typed);
        if ("problem" in result) setUnreadable(result);
        else choose(result.value);
    }

    return (
        <Dialog title={unit ? `${name} (${unit})` : name} onClose={onClose}>
            {hasChoices && (
                <ChipGroup single label="Usual values">
                    {choices.map(choice => (
                        <View key={choice} style={styles.choice}>
                            <Chip
                                single
                                raised
                                color={colors.sky}
                                label={formatAmountValue(amount, choice)}
                                selected={choice === value}
                                onPress={() => choose(choice)}
                            />
                        </View>
                    ))}
                </ChipGroup>
            )}
            <Field
                selectTextOnFocus
                label={hasChoices ? "Or type a number" : "Type a number"}
                autoFocus={!hasChoices}
                keyboardType={KEYPADS[kind]}
                value={typed}
                error={unreadable?.problem}
                onChangeText={text => {
                    setTyped(text);
                    setUnreadable(null);
                }}
                onSubmitEditing={finish}
            />
            {unreadable?.readings && (
                <ChipGroup label="What you meant">
                    {unreadable.readings.map(reading => (
                        <Chip
                            raised
                            key={reading}
                            label={String(reading)}
                            onPress={() => choose(reading)}
                        />
                    ))}
                </ChipGroup>
            )}
            <Button label="Done" onPress={finish} />
            <View style={styles.ways}>
                {value !== null && (
                    <Button
                        small
                        tone="quiet"
                        label="Leave blank"
                        onPress={() => choose(null)}
                    />
                )}
                <Button small tone="quiet" label="Cancel" onPress={onClose} />
            </View>
        </Dialog>
    );
}

const styles = StyleSheet.create({
    // Four to a line.
    choice: { minWidth: "22.4%" },
    ways: {
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-evenly",
    },
});
