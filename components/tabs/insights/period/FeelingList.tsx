import { useState } from "react";
import { StyleSheet } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Card } from "@/components/common/card/Card";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import type { FeelingCount } from "@/domain/insights/feelingDays";
import { describeCount } from "@/domain/insights/feelingsWording";
import { feelingColor } from "./feelingColor";
import { ShareBar } from "./ShareBar";

type Props = {
    counts: readonly FeelingCount[];
    onOpen: (word: string) => void;
};

const AT_A_TIME = 8;

/** The feelings, the most frequent first. */
export function FeelingList({ counts, onOpen }: Props) {
    const [limit, setLimit] = useState(AT_A_TIME);
    const most = counts[0]?.days ?? 1;
    return (
        <Card>
            {counts.slice(0, limit).map(count => (
                <Touchable
                    key={count.word}
                    label={`${count.word}, ${describeCount(count)}`}
                    onPress={() => onOpen(count.word)}
                    style={styles.row}
                >
                    <ShareBar
                        name={count.word}
                        count={describeCount(count)}
                        share={count.days / most}
                        solidShare={count.strongDays / most}
                        color={feelingColor(count.word)}
                    />
                    <Icon name="chevron-right" color={colors.textSoft} />
                </Touchable>
            ))}
            {limit < counts.length && (
                <TextButton
                    small
                    label="Show more"
                    onPress={() => setLimit(limit + 2 * AT_A_TIME)}
                />
            )}
            <Text variant="caption" soft>
                The bright part of a bar is its strong days, with an intensity
                of 4 or 5.
            </Text>
        </Card>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
    },
});
