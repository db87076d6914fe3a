import { useState } from "react";
import { Button } from "@/components/common/buttons/Button";
import { IconButton } from "@/components/common/buttons/IconButton";
import { PageHeader } from "@/components/common/header/PageHeader";
import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { Screen } from "@/components/common/screen/Screen";
import { Loaded } from "@/components/common/states/Loaded";
import { CrisisHelpButton } from "@/components/crisis/CrisisHelpButton";
import { PlanIntro } from "@/components/tabs/tools/safetyPlan/PlanIntro";
import { PlanSteps } from "@/components/tabs/tools/safetyPlan/PlanSteps";
import { colors } from "@/constants/colors";
import { PLAN_NAME } from "@/data/tools/safetyPlanWords";
import { removeAllPlanLines } from "@/database/repositories/safetyPlan";
import type { PlanPart } from "@/domain/entities/safetyPlanLine";
import { isWritten } from "@/domain/safetyPlan/plan";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useSafetyPlan } from "@/hooks/safetyPlan/useSafetyPlan";
import { toast } from "@/hooks/toast/toast";
import type { ScreenProps } from "@/navigation/routes";

export function SafetyPlanScreen({
    route,
    navigation,
}: ScreenProps<"SafetyPlan">) {
    const isFromCard = route.params?.isFromCard;
    const query = useSafetyPlan();
    const goBack = useGoBack();
    const [isAsking, setIsAsking] = useState(false);
    const hasPlan = query.data && isWritten(query.data);

    const edit = (part?: PlanPart) =>
        navigation.navigate("EditSafetyPlan", { part });
    const deleteButton = hasPlan && !isFromCard && (
        <IconButton
            icon="trash-can-outline"
            label="Delete your safety plan"
            color={colors.textSoft}
            onPress={() => setIsAsking(true)}
        />
    );

    return (
        <Screen
            header={<PageHeader title={PLAN_NAME} right={deleteButton} />}
            footer={
                <>
                    {hasPlan === false && (
                        <Button label="Write my plan" onPress={() => edit()} />
                    )}
                    <CrisisHelpButton
                        onPress={
                            isFromCard
                                ? goBack
                                : () => navigation.navigate("Crisis")
                        }
                    />
                </>
            }
        >
            <Loaded query={query}>
                {plan =>
                    hasPlan ? (
                        <PlanSteps
                            plan={plan}
                            onEdit={isFromCard ? undefined : edit}
                        />
                    ) : (
                        <PlanIntro />
                    )
                }
            </Loaded>
            {isAsking && (
                <DeleteDialog
                    title="Delete your safety plan?"
                    message="It will be gone for good, with its phone numbers. If you are struggling right now, please keep it and open Crisis help."
                    action={({ db }) => removeAllPlanLines(db)}
                    onDeleted={() => {
                        setIsAsking(false);
                        toast("Safety plan deleted");
                    }}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </Screen>
    );
}
