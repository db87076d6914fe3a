import { useState } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Field } from "@/components/common/field/Field";
import { IconSheet } from "@/components/common/picker/IconSheet";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SegmentedControl } from "@/components/common/segmented/SegmentedControl";
import { Text } from "@/components/common/text/Text";
import { amountIcon } from "@/components/tabs/home/amounts/amountIcon";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import type { AmountForm } from "@/domain/amounts/amountForm";
import { KIND_RULES } from "@/domain/amounts/amountKinds";
import { AMOUNT_KINDS } from "@/domain/entities/amount";

type Props = {
    control: Control<AmountForm>;
    limits: { name: number; unit: number };
    isNew: boolean;
};

const KINDS = AMOUNT_KINDS.map(value => ({
    value,
    label: KIND_RULES[value].name,
}));
const KIND_HINTS = {
    count: "Whole numbers, such as glasses of water.",
    hours: "Time spent, in steps of half an hour.",
    scale: "Your own rating, such as stress or appetite.",
    number: "Any number, such as a weight or a dose.",
};
const PER_DAY = [
    { value: "sum", label: "Add them up" },
    { value: "average", label: "Average them" },
] as const;
const PER_DAY_HINTS = {
    sum: "A day with a 2 and a 4 counts as 6.",
    average: "A day with a 2 and a 4 counts as 3.",
};

export function AmountFields({ control, limits, isNew }: Props) {
    const name = useController({ control, name: "name" });
    const unit = useController({ control, name: "unit" });
    const kind = useController({ control, name: "kind" }).field;
    const perDay = useController({ control, name: "perDay" }).field;
    const icon = useController({ control, name: "icon" }).field;
    const [isChoosingIcon, setIsChoosingIcon] = useState(false);

    return (
        <>
            <Field
                countsLate
                label="Name"
                limit={limits.name}
                value={name.field.value}
                error={name.fieldState.error?.message}
                onChangeText={name.field.onChange}
            />
            <View style={styles.choice}>
                <Text variant="strong" aria-hidden>
                    Kind
                </Text>
                <SegmentedControl
                    label="Kind"
                    options={KINDS}
                    value={kind.value}
                    onChange={chosen => {
                        kind.onChange(chosen);
                        if (isNew) perDay.onChange(KIND_RULES[chosen].perDay);
                    }}
                />
                <Text variant="small" soft>
                    {KIND_HINTS[kind.value]}
                </Text>
            </View>
            {kind.value === "number" && (
                <Field
                    countsLate
                    label="Unit"
                    placeholder="kg, mg or km (optional)"
                    autoCapitalize="none"
                    autoCorrect={false}
                    limit={limits.unit}
                    value={unit.field.value ?? ""}
                    error={unit.fieldState.error?.message}
                    onChangeText={unit.field.onChange}
                />
            )}
            <View style={styles.choice}>
                <Text variant="strong" aria-hidden>
                    If a day has several values
                </Text>
                <SegmentedControl
                    label="If a day has several values"
                    options={PER_DAY}
                    value={perDay.value}
                    onChange={perDay.onChange}
                />
                <Text variant="small" soft>
                    {PER_DAY_HINTS[perDay.value]}
                </Text>
            </View>
            <RowGroup>
                <Row
                    icon={amountIcon({ icon: icon.value, kind: kind.value })}
                    color={colors.sky}
                    title="Icon or emoji"
                    onPress={() => setIsChoosingIcon(true)}
                />
            </RowGroup>
            {isChoosingIcon && (
                <IconSheet
                    chosen={icon.value}
                    onChoose={icon.onChange}
                    onClose={() => setIsChoosingIcon(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    choice: { gap: spacing.sm, marginVertical: spacing.xs },
});
