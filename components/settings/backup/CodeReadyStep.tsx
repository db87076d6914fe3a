import { Scene } from "@/components/common/art/Scene";
import { Button } from "@/components/common/buttons/Button";
import { Notice } from "@/components/common/card/Notice";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { colors } from "@/constants/colors";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { BackupIntro } from "./BackupIntro";

type Props = { isChange: boolean; onBackUp: () => void };

const FIRST_CODE = {
    title: "Your spare key is ready",
    message:
        "Moonpond asks for the code if this phone or your next one can't find its key.",
    caution:
        "The code opens your journal but doesn't hold it. In case this phone is lost, keep a backup too.",
};

const CHANGED_CODE = {
    title: "Your code has changed",
    message:
        "Older backups still open only with the old code, so make a new one now.",
    caution:
        "Keep the old code for as long as you keep those backups. If someone else has seen it, delete them and your phone's own older backups.",
};

export function CodeReadyStep({ isChange, onBackUp }: Props) {
    const goBack = useGoBack();
    const { title, message, caution } = isChange ? CHANGED_CODE : FIRST_CODE;
    return (
        <Screen
            header={<PageHeader />}
            footer={
                <>
                    <Button label="Make a backup" onPress={onBackUp} />
                    <Button
                        label="Not now"
                        tone="quiet"
                        small
                        onPress={goBack}
                    />
                </>
            }
        >
            <BackupIntro
                art={<Scene name="recoveryCodeReady" />}
                title={title}
                message={message}
            />
            <Notice
                icon="alert-outline"
                color={colors.moon}
                message={caution}
            />
        </Screen>
    );
}
