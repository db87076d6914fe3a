import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { PageHeader } from "@/components/common/header/PageHeader";
import { LeaveUnsavedDialog } from "@/components/common/overlay/LeaveUnsavedDialog";
import { Screen } from "@/components/common/screen/Screen";
import { Text } from "@/components/common/text/Text";
import { CrisisHelpButton } from "@/components/crisis/CrisisHelpButton";
import { StepButtons } from "@/components/tabs/tools/cbt/parts/StepButtons";
import { UnsavedNotice } from "@/components/tabs/tools/cbt/parts/UnsavedNotice";
import { SessionHeader } from "@/components/tabs/tools/cbt/session/SessionHeader";
import { colors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { PLAN_NAME, PLAN_WORDS } from "@/data/tools/safetyPlanWords";
import { PLAN_PARTS, type PlanPart } from "@/domain/entities/safetyPlanLine";
import { linesOf, type Plan } from "@/domain/safetyPlan/plan";
import { useIsLargeText } from "@/hooks/contexts";
import { useRisk } from "@/hooks/crisis/useHelp";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { usePlanDraft } from "@/hooks/safetyPlan/useSafetyPlan";
import { PartFields } from "./PartFields";

type Props = {
    initial: Plan;
    /** The one part to edit. Without it, all are gone through in order. */
    only?: PlanPart;
};

export function PlanEditor({ initial, only }: Props) {
    const navigation = useNavigation();
    const close = useGoBack();
    const isLargeText = useIsLargeText();
    const hasHelpLink = useRisk().level !== "none";
    const {
        value: plan,
        change,
        hasFailed,
        retry,
        guard,
    } = usePlanDraft(initial);
    const [part, setPart] = useState<PlanPart>(only ?? PLAN_PARTS[0]);

    const parts: readonly PlanPart[] = only ? [only] : PLAN_PARTS;
    const index = parts.indexOf(part);
    const [previous, next] = [parts[index - 1], parts[index + 1]];
    const isSkipping = next && !linesOf(plan).some(line => line.part === part);

    const header = only ? (
        <PageHeader close title={PLAN_NAME} />
    ) : (
        <SessionHeader
            title={PLAN_NAME}
            place={{
                number: index + 1,
                total: parts.length,
                step: { title: PLAN_WORDS[part].question },
            }}
            color={colors.rose}
            onClose={close}
        />
    );
    const footer = (
        <>
            {hasFailed && <UnsavedNotice onRetry={retry} />}
            {!hasHelpLink && (
                <View style={styles.help}>
                    <CrisisHelpButton
                        onPress={() => navigation.navigate("Crisis")}
                    />
                    {!hasFailed && !isLargeText && (
                        <Text variant="caption" soft>
                            Saved as you go
                        </Text>
                    )}
                </View>
            )}
            <StepButtons
                onBack={previous && (() => setPart(previous))}
                onward={{
                    label: isSkipping ? "Skip" : next ? "Next" : "Done",
                    tone: isSkipping ? "secondary" : "primary",
                    onPress: next ? () => setPart(next) : close,
                }}
            />
        </>
    );

    return (
        // Each part starts scrolled to its top.
        <Screen key={part} header={header} footer={footer}>
            <PartFields
                part={part}
                rows={plan[part]}
                onChange={rows =>
                    change(latest => ({ ...latest, [part]: rows }))
                }
            />
            <LeaveUnsavedDialog guard={guard} />
        </Screen>
    );
}

const styles = StyleSheet.create({
    help: {
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        marginVertical: -spacing.xs,
    },
});
