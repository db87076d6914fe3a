import { useNavigation } from "@react-navigation/native";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Row } from "@/components/common/rows/Row";
import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Screen } from "@/components/common/screen/Screen";
import { FileJobButton } from "@/components/settings/export/FileJobButton";
import { colors } from "@/constants/colors";
import { recoveryCode } from "@/database/repositories/backupState";
import { useLastBackup } from "@/hooks/backup/useLastBackup";
import type { Destination, FileJob } from "@/hooks/export/useFileJob";
import { useStateValue } from "@/hooks/records/useStateValue";
import { BackupIntro } from "./BackupIntro";

type Props = {
    job: FileJob;
    onBackUp: (to: Destination) => void;
    onShowCode: () => void;
};

export function BackupOverview({ job, onBackUp, onShowCode }: Props) {
    const navigation = useNavigation();
    const lastBackup = useLastBackup();
    const { data: code } = useStateValue(recoveryCode);

    return (
        <Screen
            header={<PageHeader title="Back up" />}
            footer={
                <FileJobButton
                    label="Back up now"
                    job={job}
                    onPress={onBackUp}
                />
            }
        >
            <BackupIntro
                art={
                    <FrogOnPad
                        pose="good"
                        icon="shield-lock"
                        color={colors.sky}
                    />
                }
                title="Take your pond with you"
                message="Your journal lives only on this phone. A backup is one locked file with all of it inside."
            />
            <RowGroup>
                <RowContent
                    icon="history"
                    color={colors.sky}
                    title={lastBackup}
                    detail="Keep the file off this phone, such as in a cloud drive or on a computer."
                />
                {code?.isStoredElsewhere ? (
                    <Row
                        icon="key-variant"
                        color={colors.sky}
                        title="Show recovery code"
                        detail="It opens every backup you make"
                        onPress={onShowCode}
                    />
                ) : (
                    <RowContent
                        icon="key-variant"
                        color={colors.sky}
                        title="Only you can open it"
                        detail={
                            code === undefined
                                ? "With your recovery code"
                                : "You'll get a recovery code to keep."
                        }
                    />
                )}
            </RowGroup>
            <RowGroup>
                <Row
                    icon="cellphone-arrow-down"
                    title="Restore a backup"
                    detail="With the file and its code"
                    onPress={() => navigation.navigate("Import")}
                />
            </RowGroup>
        </Screen>
    );
}
