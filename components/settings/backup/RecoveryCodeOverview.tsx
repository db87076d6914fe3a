import { useState } from "react";
import { Platform } from "react-native";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Button } from "@/components/common/buttons/Button";
import { Notice } from "@/components/common/card/Notice";
import { PageHeader } from "@/components/common/header/PageHeader";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Screen } from "@/components/common/screen/Screen";
import { colors } from "@/constants/colors";
import { recoveryCode } from "@/database/repositories/backupState";
import { useStateValue } from "@/hooks/records/useStateValue";
import { BackupIntro } from "./BackupIntro";

type Props = { onShow: () => void; onChange: () => void };

const NEW_PHONE = Platform.select({
    ios: "If an iPhone backup brings your journal without its key, the code opens it.",
    default:
        "If a transfer from phone to phone brings your journal along, the code opens it.",
});

export function RecoveryCodeOverview({ onShow, onChange }: Props) {
    const { data: code, isPending } = useStateValue(recoveryCode);
    const [isAsking, setIsAsking] = useState(false);

    const actions = code?.isStoredElsewhere ? (
        <>
            <Button label="Show my code" onPress={onShow} />
            <Button
                label="Change my code"
                tone="quiet"
                small
                onPress={() => setIsAsking(true)}
            />
        </>
    ) : (
        <Button label="Get my code" onPress={onShow} />
    );

    return (
        <Screen
            header={<PageHeader title="Recovery code" />}
            footer={isPending ? null : actions}
        >
            <BackupIntro
                art={
                    <FrogOnPad
                        pose="good"
                        icon="key-variant"
                        color={colors.moon}
                    />
                }
                title="Your spare key"
                message="Your journal is locked with a key that stays on this phone. Your recovery code is the spare."
            />
            <RowGroup>
                <RowContent
                    icon="cellphone-key"
                    color={colors.sky}
                    title="For a new phone"
                    detail={NEW_PHONE}
                />
                <RowContent
                    icon="shield-lock"
                    color={colors.sky}
                    title="For your backups"
                    detail="It locks each backup file that you make."
                />
            </RowGroup>
            <Notice message="We never see your code, so we can't send it to you if you lose it." />
            {isAsking && (
                <ConfirmDialog
                    title="Change your code?"
                    message="The new code will open this journal and your next backups. Backups that already exist will still open only with the old code."
                    confirmLabel="Get a new code"
                    onConfirm={() => {
                        setIsAsking(false);
                        onChange();
                    }}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </Screen>
    );
}
