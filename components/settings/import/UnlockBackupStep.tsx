import { useState } from "react";
import { Button } from "@/components/common/buttons/Button";
import { Notice } from "@/components/common/card/Notice";
import { IconDisc } from "@/components/common/icon/IconDisc";
import { RecoveryCodeField } from "@/components/settings/backup/RecoveryCodeField";
import { colors } from "@/constants/colors";
import type { ImportWork } from "@/hooks/import/useImportWork";
import { ImportPage } from "./ImportPage";
import { StepHeading } from "./StepHeading";

type Props = { work: ImportWork; onSubmit: (typedCode: string) => void };

const TITLE = "This backup is locked";

export function UnlockBackupStep({ work, onSubmit }: Props) {
    const [code, setCode] = useState("");
    const submit = () => onSubmit(code);
    return (
        <ImportPage
            work={{ ...work, problem: null }}
            announcement={TITLE}
            action={<Button label="Open the backup" onPress={submit} />}
        >
            <StepHeading
                title={TITLE}
                detail="Enter the code that you kept for it."
                art={
                    <IconDisc name="shield-lock" color={colors.sky} size={56} />
                }
            />
            <RecoveryCodeField
                value={code}
                error={work.problem}
                onChange={typed => {
                    setCode(typed);
                    work.clearProblem();
                }}
                onSubmit={submit}
            />
            <Notice message="Lost the code? Unless you have changed it, the phone that made this backup shows it under Settings, Back up. Nobody can open the backup without it, not even us." />
        </ImportPage>
    );
}
