import { useState } from "react";
import { parseRecoveryCode } from "../../../domain/archive/recoveryCode";
import { useBackButton } from "../../../hooks/app/useBackButton";
import { Button } from "../../common/buttons/Button";
import { TextButton } from "../../common/buttons/TextButton";
import { Field } from "../../common/field/Field";
import { PageHeader } from "../../common/header/PageHeader";
import { Screen } from "../../common/screen/Screen";
import { BackupIntro } from "./BackupIntro";

type Props = { code: string; onPass: () => void; onBack: () => void };

const MISMATCH = "That isn't your code. Check your copy.";

/** Asks for the whole code, since one miscopied character would lose every backup. */
export function CodeCheckStep({ code, onPass, onBack }: Props) {
    const [typed, setTyped] = useState("");
    const [refused, setRefused] = useState<string | null>(null);
    useBackButton(onBack);

    const check = () =>
        parseRecoveryCode(typed) === code ? onPass() : setRefused(typed);

    return (
        <Screen
            header={<PageHeader onBack={onBack} />}
            footer={<Button label="Make the backup" onPress={check} />}
        >
            <BackupIntro
                title="Check your copy"
                message="Enter the code from where you kept it."
            />
            <Field
                label="Recovery code"
                placeholder="6 groups of 4"
                value={typed}
                onChangeText={setTyped}
                onSubmitEditing={check}
                error={typed === refused ? MISMATCH : null}
                autoCapitalize="characters"
                autoComplete="off"
                autoCorrect={false}
                autoFocus
                returnKeyType="done"
            />
            <TextButton label="Show the code again" onPress={onBack} />
        </Screen>
    );
}
