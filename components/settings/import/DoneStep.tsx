import { StackActions, useNavigation } from "@react-navigation/native";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Notice } from "@/components/common/card/Notice";
import { EmptyState } from "@/components/common/states/EmptyState";
import { additionsIn, remarkOnLeftOut } from "@/domain/import/remarks";
import type { ImportSummary } from "@/domain/import/summary";
import { listOf } from "@/domain/text/wording";
import type { ImportWork } from "@/hooks/import/useImportWork";
import { ImportPage } from "./ImportPage";

type Props = { work: ImportWork; summary: ImportSummary; onUndo: () => void };

const TITLE = "Your history is here";

export function DoneStep({ work, summary, onUndo }: Props) {
    const navigation = useNavigation();
    const additions = listOf(additionsIn(summary));
    const outcome = additions
        ? `Added ${additions}.`
        : "Your journal is up to date.";
    const leave = () => navigation.dispatch(StackActions.popToTop());

    return (
        <ImportPage
            work={work}
            announcement={TITLE}
            action={<Button label="Done" onPress={leave} />}
        >
            <EmptyState
                art={<FrogOnPad pose="good" icon="check" />}
                title={TITLE}
                message={`${outcome} You can undo this until you leave.`}
            >
                <TextButton
                    label="Undo this import"
                    icon="undo"
                    onPress={onUndo}
                />
            </EmptyState>
            {summary.leftOut && (
                <Notice message={remarkOnLeftOut(summary.leftOut)} />
            )}
        </ImportPage>
    );
}
