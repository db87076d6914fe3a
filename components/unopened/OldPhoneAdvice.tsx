import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Notice } from "@/components/common/card/Notice";
import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { BackupIntro } from "@/components/settings/backup/BackupIntro";
import { colors } from "@/constants/colors";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";

type Props = { hasSpareKey: boolean };

const CODE_MISLAID = {
    message: "It can show you your recovery code.",
    steps: [
        {
            icon: "cellphone",
            title: "On your old phone",
            detail: "Open Moonpond and go to Settings, Back up, Recovery code.",
        },
        {
            icon: "cellphone-arrow-down",
            title: "On this phone",
            detail: "Enter the code, and everything is as you left it.",
        },
    ],
    otherwise:
        "No old phone? Look in your password manager or your papers. Your journal will wait here, but without the code nobody can open it, not even us.",
} as const;

const NEVER_HAD_CODE = {
    message:
        "This phone has your journal, but neither its key nor a spare one.",
    steps: [
        {
            icon: "cellphone",
            title: "On your old phone",
            detail: "Open Moonpond, go to Settings, then Back up, and send the file to this phone.",
        },
        {
            icon: "cellphone-arrow-down",
            title: "On this phone",
            detail: "Tap “Start over”, then “Import or restore”.",
        },
    ],
    otherwise:
        "No old phone? An earlier backup or export can be restored in the same way. Nobody can open the copy on this phone, not even us.",
} as const;

/** What to do when the database's key is gone and the user has no code to give. */
export function OldPhoneAdvice({ hasSpareKey }: Props) {
    const isNarrow = useIsNarrow();
    const advice = hasSpareKey ? CODE_MISLAID : NEVER_HAD_CODE;
    return (
        <>
            <BackupIntro
                art={
                    !isNarrow && (
                        <FrogOnPad
                            pose="calm"
                            icon="cellphone-key"
                            color={colors.sky}
                        />
                    )
                }
                title="Your old phone is the&nbsp;way&nbsp;back"
                message={advice.message}
            />
            <RowGroup>
                {advice.steps.map(step => (
                    <RowContent key={step.title} color={colors.sky} {...step} />
                ))}
            </RowGroup>
            <Notice message={advice.otherwise} />
        </>
    );
}
