import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Button } from "@/components/common/buttons/Button";
import { Notice } from "@/components/common/card/Notice";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { colors } from "@/constants/colors";
import { useBackButton } from "@/hooks/navigation/useBackButton";
import { BackupIntro } from "./BackupIntro";

type Props = { onSaved: () => void; onBack: () => void };

/** Asks whether the backup was saved, because the share sheet does not say. */
export function SavedCheckStep({ onSaved, onBack }: Props) {
    useBackButton(onBack);
    return (
        <Screen
            header={<PageHeader onBack={onBack} />}
            footer={
                <>
                    <Button label="Yes, it's saved" onPress={onSaved} />
                    <Button label="Not yet" tone="quiet" onPress={onBack} />
                </>
            }
        >
            <BackupIntro
                art={
                    <FrogOnPad
                        pose="good"
                        icon="cloud-upload"
                        color={colors.sky}
                    />
                }
                title="Did you save the file?"
                message="It keeps your journal safe once it's off this phone, such as in a cloud drive or on a computer."
            />
            <Notice
                icon="cellphone-arrow-down"
                color={colors.sky}
                message="On a new phone, tap “Import or restore” on the first screen, then give it the file and your code."
            />
        </Screen>
    );
}
