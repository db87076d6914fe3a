import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { stepGoal } from "@/actions/goals/changeGoal";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { Sheet } from "@/components/common/overlay/Sheet";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Problem } from "@/components/common/text/Problem";
import { colors } from "@/constants/colors";
import { deleteGoal } from "@/database/repositories/goals";
import type { Goal } from "@/domain/entities/goal";
import { statusOf } from "@/domain/goals/goalTargets";
import { useAction } from "@/hooks/actions/useAction";
import { useGoBack } from "@/hooks/navigation/useGoBack";

type Props = { goal: Goal; onClose: () => void };

export function GoalMenu({ goal, onClose }: Props) {
    const { id } = goal;
    const status = statusOf(goal);
    const navigation = useNavigation();
    const goBack = useGoBack();
    const [asking, setAsking] = useState<"end" | "delete" | null>(null);
    const stepping = useAction(stepGoal, { inline: true, onDone: onClose });
    const problem = <Problem center message={stepping.problem} />;

    if (asking === "end")
        return (
            <ConfirmDialog
                title="End this goal?"
                message="Its weeks stay, and you can start it again any time."
                confirmLabel="End goal"
                cancelLabel="Keep going"
                busy={stepping.isRunning}
                onConfirm={() => stepping.run({ id, step: "end" })}
                onClose={onClose}
            >
                {problem}
            </ConfirmDialog>
        );
    if (asking === "delete")
        return (
            <DeleteDialog
                title="Delete this goal?"
                message="Its weeks go with it. Your tag and check-ins stay."
                action={({ db }) => deleteGoal(db, id)}
                onDeleted={goBack}
                onClose={onClose}
            />
        );

    return (
        <Sheet
            title="This goal"
            onClose={onClose}
            footer={stepping.problem && problem}
        >
            <RowGroup>
                {status !== "ended" && (
                    <Row
                        icon="pencil-outline"
                        title="Change"
                        detail="Past weeks keep the target they had"
                        onPress={() => {
                            onClose();
                            navigation.navigate("EditGoal", { id });
                        }}
                    />
                )}
                {status === "running" && (
                    <Row
                        icon="pause"
                        color={colors.sky}
                        title="Pause"
                        detail="For as long as you like"
                        onPress={() => stepping.run({ id, step: "pause" })}
                    />
                )}
                {status !== "ended" && (
                    <Row
                        icon="flag-outline"
                        color={colors.textSoft}
                        title="End"
                        detail="Its weeks stay in your journal"
                        onPress={() => setAsking("end")}
                    />
                )}
                <Row
                    icon="trash-can-outline"
                    color={colors.rose}
                    title="Delete"
                    onPress={() => setAsking("delete")}
                />
            </RowGroup>
        </Sheet>
    );
}
