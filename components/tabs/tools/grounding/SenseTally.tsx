import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors, tint } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import { type Sense, thingsToNotice } from "@/domain/tools/grounding";
import { SENSE_LOOKS } from "./senseLooks";

type Props = { sense: Sense };

const STONE = 48;

/** A stepping stone to light for each thing noticed. It is only for keeping count. */
export function SenseTally({ sense }: Props) {
    const [lit, setLit] = useState(() =>
        Array<boolean>(thingsToNotice(sense)).fill(false)
    );
    const { icon, color } = SENSE_LOOKS[sense];
    const toggle = (stone: number) =>
        setLit(lit.map((isLit, index) => (index === stone ? !isLit : isLit)));

    return (
        <View style={styles.tally}>
            <View style={styles.stones}>
                {lit.map((isLit, stone) => (
                    <Touchable
                        key={stone}
                        label={`Noticed ${stone + 1} of ${lit.length}`}
                        role="checkbox"
                        aria-checked={isLit}
                        onPress={() => toggle(stone)}
                        style={[
                            styles.stone,
                            { backgroundColor: isLit ? color : tint(color) },
                        ]}
                    >
                        <Icon
                            name={isLit ? "check" : icon}
                            color={isLit ? colors.onAccent : color}
                        />
                    </Touchable>
                ))}
            </View>
            <Text variant="caption" soft center>
                Tap as you notice, if it helps
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    tally: { gap: spacing.sm, marginVertical: spacing.xs },
    stones: { flexDirection: "row", justifyContent: "center", gap: spacing.sm },
    stone: {
        width: STONE,
        height: STONE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
    },
});
