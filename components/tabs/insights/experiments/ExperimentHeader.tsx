import { useState } from "react";
import {
    removeExperiment,
    stopExperiment,
} from "@/actions/experiments/endExperiment";
import type { ExperimentPage } from "@/actions/experiments/readExperiments";
import { IconButton } from "@/components/common/buttons/IconButton";
import { PageHeader } from "@/components/common/header/PageHeader";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { colors } from "@/constants/colors";
import { hasEnded } from "@/domain/experiments/plan";
import { useAction } from "@/hooks/actions/useAction";
import { useGoBack } from "@/hooks/navigation/useGoBack";

type Props = Pick<ExperimentPage, "experiment">;

/** Its menu stops an open experiment, and deletes one that has ended. */
export function ExperimentHeader({ experiment }: Props) {
    const goBack = useGoBack();
    const [step, setStep] = useState<"menu" | "stop" | "delete" | null>(null);
    const close = () => setStep(null);
    const stopping = useAction(stopExperiment, { onDone: close });
    return (
        <>
            <PageHeader
                title="Experiment"
                right={
                    <IconButton
                        icon="dots-horizontal"
                        label="More"
                        onPress={() => setStep("menu")}
                    />
                }
            />
            {step === "menu" && (
                <Sheet title="This experiment" onClose={close}>
                    <RowGroup>
                        {hasEnded(experiment) ? (
                            <Row
                                icon="trash-can-outline"
                                color={colors.rose}
                                title="Delete"
                                onPress={() => setStep("delete")}
                            />
                        ) : (
                            <Row
                                icon="stop-circle-outline"
                                color={colors.rose}
                                title="Stop"
                                detail="It ends without a verdict"
                                onPress={() => setStep("stop")}
                            />
                        )}
                    </RowGroup>
                </Sheet>
            )}
            {step === "stop" && (
                <ConfirmDialog
                    danger
                    title="Stop this experiment?"
                    message="That's always fine. There will be no verdict, and it can't be picked up again. Your check-ins stay."
                    confirmLabel="Stop it"
                    cancelLabel="Keep going"
                    busy={stopping.isRunning}
                    onConfirm={() => stopping.run(experiment.id)}
                    onClose={close}
                />
            )}
            {step === "delete" && (
                <DeleteDialog
                    title="Delete this experiment?"
                    message="Its tag and your check-ins stay."
                    action={context => removeExperiment(context, experiment.id)}
                    onDeleted={goBack}
                    onClose={close}
                />
            )}
        </>
    );
}
