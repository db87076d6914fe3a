import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { saveAmount } from "@/actions/amounts/amounts";
import { Button } from "@/components/common/buttons/Button";
import { PageHeader } from "@/components/common/header/PageHeader";
import { DiscardDialog } from "@/components/common/overlay/DiscardDialog";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Screen } from "@/components/common/screen/Screen";
import { Problem } from "@/components/common/text/Problem";
import { colors } from "@/constants/colors";
import {
    type AmountForm,
    amountFormSchema,
    amountLimitsFor,
    BLANK_AMOUNT,
} from "@/domain/amounts/amountForm";
import type { Amount } from "@/domain/entities/amount";
import { useAction } from "@/hooks/actions/useAction";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useLeaveGuard } from "@/hooks/navigation/useLeaveGuard";
import { AmountFields } from "./AmountFields";
import { DeleteAmountDialog } from "./DeleteAmountDialog";

type Props = { saved: Amount | undefined };

export function AmountSetUp({ saved }: Props) {
    const navigation = useNavigation();
    const help = useHelp();
    const goBack = useGoBack();
    const [isDeleting, setIsDeleting] = useState(false);
    const initial = saved ?? BLANK_AMOUNT;
    const limits = amountLimitsFor(initial);
    const { control, formState, handleSubmit } = useForm<AmountForm>({
        defaultValues: initial,
        resolver: zodResolver(amountFormSchema(limits)),
    });
    const guard = useLeaveGuard(formState.isDirty);

    function leave() {
        guard.lift();
        if (!help.closeBehindCard()) goBack();
    }

    const saving = useAction(saveAmount, { inline: true, onDone: leave });

    function save(archived: boolean) {
        help.offer();
        void handleSubmit(form =>
            saving.run({ ...form, id: saved?.id, archived })
        )();
    }

    return (
        <Screen
            header={<PageHeader title={saved ? "Edit amount" : "New amount"} />}
            footer={
                <>
                    <Problem center message={saving.problem} />
                    <Button
                        label={saved ? "Save amount" : "Add amount"}
                        busy={saving.isRunning}
                        onPress={() => save(saved?.archived ?? false)}
                    />
                </>
            }
        >
            <AmountFields control={control} limits={limits} isNew={!saved} />
            {saved && (
                <RowGroup>
                    <Row
                        icon="chart-timeline-variant-shimmer"
                        title="Its days and your mood"
                        onPress={() =>
                            navigation.navigate("Pattern", { id: saved.id })
                        }
                    />
                    {!saved.archived && (
                        <Row
                            icon="archive-arrow-down-outline"
                            color={colors.textSoft}
                            title="Archive"
                            detail="Off the form, with its values kept"
                            onPress={() => save(true)}
                        />
                    )}
                    <Row
                        icon="trash-can-outline"
                        color={colors.rose}
                        title="Delete"
                        detail="Its values go with it"
                        onPress={() => setIsDeleting(true)}
                    />
                </RowGroup>
            )}
            {saved && isDeleting && (
                <DeleteAmountDialog
                    amount={saved}
                    onDeleted={leave}
                    onClose={() => setIsDeleting(false)}
                />
            )}
            {guard.isAsking && (
                <DiscardDialog
                    newRecord={saved ? undefined : "amount"}
                    onConfirm={guard.leave}
                    onClose={guard.stay}
                />
            )}
        </Screen>
    );
}
