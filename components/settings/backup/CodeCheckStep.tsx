import { useState } from "react";
import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { parseRecoveryCode } from "@/domain/backup/recoveryCode";
import { useBackButton } from "@/hooks/navigation/useBackButton";
import { BackupIntro } from "./BackupIntro";
import { RecoveryCodeField } from "./RecoveryCodeField";

type Props = {
    code: string;
    passLabel: string;
    onPass: () => void;
    onBack: () => void;
};

const MISMATCH = "That isn't your code. Check your copy.";

/** Asks for the whole code, since one miscopied character would lose every backup. */
export function CodeCheckStep({ code, passLabel, onPass, onBack }: Props) {
    const [typed, setTyped] = useState("");
    const [refused, setRefused] = useState<string | null>(null);
    useBackButton(onBack);

    const check = () =>
        parseRecoveryCode(typed) === code ? onPass() : setRefused(typed);

    return (
        <Screen
            header={<PageHeader onBack={onBack} />}
            footer={<Button label={passLabel} onPress={check} />}
        >
            <BackupIntro
                title="Check your copy"
                message="Enter the code from where you kept it."
            />
            <RecoveryCodeField
                value={typed}
                error={typed === refused ? MISMATCH : null}
                onChange={setTyped}
                onSubmit={check}
            />
            <TextButton label="Show the code again" onPress={onBack} />
        </Screen>
    );
}
