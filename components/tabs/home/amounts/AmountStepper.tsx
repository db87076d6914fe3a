import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import { KIND_RULES, toMostDecimals } from "@/domain/amounts/amountKinds";
import type { AmountSteps } from "@/domain/amounts/amountSteps";
import {
    formatAmountValue,
    formatWithUnit,
} from "@/domain/amounts/amountWording";
import type { Amount } from "@/domain/entities/amount";
import { useServices, useTextScale } from "@/hooks/contexts";
import { useAnnounce } from "@/hooks/phone/useAnnounce";
import { amountIcon } from "./amountIcon";
import { AmountValueDialog } from "./AmountValueDialog";

type Props = {
    amount: Amount;
    steps: AmountSteps;
    /** Null while it is blank. */
    value: number | null;
    /** What the day's other check-ins add to it. */
    restOfDay: number | undefined;
    onChange: (value: number | null) => void;
};

/** With less room than this for the name, the buttons take a line of their own. */
const NAME_WIDTH = 96;

/** The left button makes a blank 0, and a 0 blank again. Otherwise it steps down. */
function leftButton(name: string, value: number | null, steps: AmountSteps) {
    if (value === null) return { label: `Set ${name} to 0`, gives: 0 };
    if (value === 0) return { label: `Leave ${name} blank`, gives: null };
    return { label: `Decrease ${name}`, gives: steps.next(value, -1) };
}

export function AmountStepper({
    amount,
    steps,
    value,
    restOfDay,
    onChange,
}: Props) {
    const { name, kind, unit } = amount;
    const { haptics } = useServices();
    const textScale = useTextScale();
    const [isChoosing, setIsChoosing] = useState(false);
    const [hasStepped, setHasStepped] = useState(false);
    const reading = value === null ? "blank" : formatWithUnit(amount, value);
    useAnnounce(hasStepped ? reading : null);

    const left = leftButton(name, value, steps);
    const higher = value === null ? steps.first : steps.next(value, 1);
    const detail =
        restOfDay === undefined
            ? kind === "scale"
                ? KIND_RULES.scale.name
                : unit
            : `Day's total: ${formatWithUnit(amount, toMostDecimals(restOfDay + (value ?? 0)))}`;

    function stepTo(next: number | null) {
        haptics.tick();
        setHasStepped(true);
        onChange(next);
    }

    return (
        <View style={styles.row}>
            <View style={[styles.label, { flexBasis: NAME_WIDTH * textScale }]}>
                <Icon name={amountIcon(amount)} size={20} color={colors.sky} />
                <View style={styles.words}>
                    <Text variant="medium">{name}</Text>
                    {detail ? (
                        <Text variant="caption" soft>
                            {detail}
                        </Text>
                    ) : null}
                </View>
            </View>
            <View style={styles.buttons}>
                <IconButton
                    filled
                    repeats
                    icon={value === 0 ? "backspace-outline" : "minus"}
                    label={left.label}
                    onPress={() => stepTo(left.gives)}
                />
                <Touchable
                    label={`${name}: ${reading}. Choose a value`}
                    onPress={() => setIsChoosing(true)}
                    style={styles.value}
                >
                    <Text
                        variant={value === null ? "small" : "button"}
                        soft={value === null}
                        maxScale={1.5}
                        center
                        style={styles.figure}
                    >
                        {value === null
                            ? "Blank"
                            : formatAmountValue(amount, value)}
                    </Text>
                </Touchable>
                <IconButton
                    filled
                    repeats={higher !== null}
                    icon="plus"
                    label={`Increase ${name}`}
                    disabled={value !== null && value >= KIND_RULES[kind].max}
                    onPress={() =>
                        higher === null ? setIsChoosing(true) : stepTo(higher)
                    }
                />
            </View>
            {isChoosing && (
                <AmountValueDialog
                    amount={amount}
                    value={value}
                    choices={steps.choices}
                    onChoose={onChange}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "flex-end",
        gap: spacing.xs,
    },
    label: {
        flexGrow: 1,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
    },
    words: { flex: 1 },
    buttons: { flexDirection: "row", alignItems: "center" },
    value: {
        minWidth: 60,
        minHeight: sizes.touch,
        alignItems: "center",
        justifyContent: "center",
        paddingHorizontal: spacing.sm,
    },
    // The line shows that the figure can be tapped too.
    figure: {
        minWidth: 28,
        borderBottomWidth: 1,
        borderBottomColor: colors.line,
    },
});
