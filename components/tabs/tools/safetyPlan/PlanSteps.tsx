import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { IconDisc } from "@/components/common/icon/IconDisc";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Text } from "@/components/common/text/Text";
import { ByHandDialog } from "@/components/crisis/ByHandDialog";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import { PLAN_WORDS } from "@/data/tools/safetyPlanWords";
import { PLAN_PARTS, type PlanPart } from "@/domain/entities/safetyPlanLine";
import type { Plan } from "@/domain/safetyPlan/plan";
import { useIsLargeText } from "@/hooks/contexts";
import { useReach } from "@/hooks/crisis/useReach";
import { PlanLine } from "./PlanLine";

type Props = {
    plan: Plan;
    /** Without it the plan is only read, and its empty parts are left out. */
    onEdit?: (part: PlanPart) => void;
};

const STONE = 36;

/** The plan as a path, with a stone for each part. */
export function PlanSteps({ plan, onEdit }: Props) {
    const isLargeText = useIsLargeText();
    const { reach, byHand } = useReach();
    const parts = PLAN_PARTS.filter(part => onEdit || plan[part].length > 0);

    function step(part: PlanPart) {
        const { icon, title } = PLAN_WORDS[part];
        const rows = plan[part];
        const verb = rows.length > 0 ? "Edit" : "Add";
        const color = rows.length > 0 ? colors.rose : colors.notChosen;
        return (
            <View key={part} style={styles.step}>
                {!isLargeText && (
                    <View aria-hidden style={styles.path}>
                        <IconDisc name={icon} color={color} size={STONE} />
                        {part !== parts.at(-1) && <View style={styles.trail} />}
                    </View>
                )}
                <View style={styles.words}>
                    <View style={styles.heading}>
                        <Text
                            variant="strong"
                            role="heading"
                            style={styles.title}
                        >
                            {title}
                        </Text>
                        {onEdit && (
                            <TextButton
                                small
                                label={verb}
                                spokenLabel={`${verb}: ${title}`}
                                onPress={() => onEdit(part)}
                            />
                        )}
                    </View>
                    {rows.length > 0 && (
                        <RowGroup>
                            {rows.map((row, index) => (
                                <PlanLine
                                    key={index}
                                    row={row}
                                    onReach={reach}
                                />
                            ))}
                        </RowGroup>
                    )}
                </View>
            </View>
        );
    }

    return (
        <>
            <Text soft>
                Take one step at a time, in any order. If you are in danger, go
                straight to Crisis help.
            </Text>
            <View>{parts.map(step)}</View>
            <ByHandDialog {...byHand} />
        </>
    );
}

const styles = StyleSheet.create({
    step: { flexDirection: "row", gap: spacing.gap },
    path: {
        alignItems: "center",
        gap: spacing.xs,
        paddingTop: (sizes.touch - STONE) / 2,
    },
    trail: { flex: 1, width: 2, borderRadius: 1, backgroundColor: colors.line },
    words: { flex: 1, paddingBottom: spacing.card },
    heading: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
    },
    title: { flex: 1 },
});
