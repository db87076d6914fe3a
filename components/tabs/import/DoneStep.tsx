import { StackActions, useNavigation } from "@react-navigation/native";
import { additionsIn } from "../../../domain/import/remarks";
import type { ImportSummary } from "../../../domain/import/summary";
import { listOf } from "../../../domain/text/wording";
import type { ImportWork } from "../../../hooks/import/useImportWork";
import { FrogOnPad } from "../../common/art/FrogOnPad";
import { Button } from "../../common/buttons/Button";
import { TextButton } from "../../common/buttons/TextButton";
import { EmptyState } from "../../common/states/EmptyState";
import { ImportPage } from "./ImportPage";

type Props = { work: ImportWork; summary: ImportSummary; onUndo: () => void };

const TITLE = "Your history is here";

export function DoneStep({ work, summary, onUndo }: Props) {
    const navigation = useNavigation();
    const additions = listOf(additionsIn(summary));

    function leave() {
        if (navigation.isFocused())
            navigation.dispatch(StackActions.popToTop());
    }

    return (
        <ImportPage
            work={work}
            announcement={TITLE}
            actions={<Button label="Done" onPress={leave} />}
        >
            <EmptyState
                art={<FrogOnPad pose="good" icon="check" />}
                title={TITLE}
                message={
                    additions
                        ? `Added ${additions}.`
                        : "Your journal is up to date."
                }
            >
                <TextButton
                    label="Undo this import"
                    icon="undo"
                    onPress={onUndo}
                />
            </EmptyState>
        </ImportPage>
    );
}
