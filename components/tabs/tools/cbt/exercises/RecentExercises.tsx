import { StyleSheet, View } from "react-native";
import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { programmeColors } from "@/constants/programmeColors";
import type { TrapCount } from "@/domain/cbt/exerciseRecords";
import { countOf } from "@/domain/text/wording";

type Props = { count: number; sentence: string; traps: TrapCount[] };

const MOST_TRAPS = 3;

/** Heads a list of past thoughts or worries with what the latest `count` of them show. */
export function RecentExercises({ count, sentence, traps }: Props) {
    const commonest = traps.filter(each => each.count > 1).slice(0, MOST_TRAPS);
    if (!sentence && commonest.length === 0) return null;
    return (
        <View style={styles.summary}>
            {sentence !== "" && <Text variant="medium">{sentence}</Text>}
            {commonest.length > 0 && (
                <>
                    <RowGroup title="Traps that come up most">
                        {commonest.map(({ trap, count: times }) => (
                            <RowContent
                                key={trap.id}
                                icon={trap.icon}
                                color={programmeColors.tools}
                                title={trap.label}
                                detail={`In ${times} of your last ${countOf(count, "thought")}`}
                            />
                        ))}
                    </RowGroup>
                    <SectionTitle title="Your thoughts" />
                </>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    summary: { gap: spacing.gap, marginBottom: spacing.gap },
});
