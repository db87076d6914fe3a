import { useState } from "react";
import { isEndOfCode } from "../../../../domain/archive/recoveryCode";
import { useBackButton } from "../../../../hooks/app/useBackButton";
import { Button } from "../../../common/buttons/Button";
import { TextButton } from "../../../common/buttons/TextButton";
import { Field } from "../../../common/field/Field";
import { PageHeader } from "../../../common/header/PageHeader";
import { Screen } from "../../../common/screen/Screen";
import { BackupIntro } from "./BackupIntro";

type Props = { code: string; onPass: () => void; onBack: () => void };

const MISMATCH =
    "That isn't how your code ends. Look at it again, and check your whole copy.";

/** Makes sure that the code was really put somewhere. */
export function CodeCheckStep({ code, onPass, onBack }: Props) {
    const [typed, setTyped] = useState("");
    const [refused, setRefused] = useState<string | null>(null);
    useBackButton(onBack);

    const check = () =>
        isEndOfCode(typed, code) ? onPass() : setRefused(typed);

    return (
        <Screen
            header={<PageHeader onBack={onBack} />}
            footer={<Button label="Make the backup" onPress={check} />}
        >
            <BackupIntro
                title="One quick check"
                message="Look at the copy you kept, and type how it ends."
            />
            <Field
                label="Last four characters"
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
