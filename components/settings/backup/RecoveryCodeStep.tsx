import { Button } from "@/components/common/buttons/Button";
import { Notice } from "@/components/common/card/Notice";
import { PageHeader } from "@/components/common/header/PageHeader";
import { IconDisc } from "@/components/common/icon/IconDisc";
import { Screen } from "@/components/common/screen/Screen";
import { colors } from "@/constants/colors";
import { useBackButton } from "@/hooks/navigation/useBackButton";
import { BackupIntro } from "./BackupIntro";
import { RecoveryCodeCard } from "./RecoveryCodeCard";

type Props = {
    code: string;
    /** The code is about to replace an earlier one. */
    isChange?: boolean;
    nextLabel: string;
    onNext: () => void;
    onBack: () => void;
};

export function RecoveryCodeStep({
    code,
    isChange,
    nextLabel,
    onNext,
    onBack,
}: Props) {
    useBackButton(onBack);
    return (
        <Screen
            header={<PageHeader onBack={onBack} />}
            footer={<Button label={nextLabel} onPress={onNext} />}
        >
            <BackupIntro
                art={
                    <IconDisc
                        name="key-variant"
                        color={colors.moon}
                        size={72}
                    />
                }
                title={isChange ? "Your new code" : "Your recovery code"}
                message="It is your journal's spare key."
            />
            <RecoveryCodeCard code={code} />
            <Notice
                icon="alert-outline"
                color={colors.moon}
                message="Write it down, or keep it in a password manager. If you lose both this phone and the code, nobody can open your journal or its backups, not even us."
            />
        </Screen>
    );
}
