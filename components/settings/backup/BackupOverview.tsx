import { useNavigation } from "@react-navigation/native";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Row } from "@/components/common/rows/Row";
import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { Screen } from "@/components/common/screen/Screen";
import { FileJobButton } from "@/components/settings/export/FileJobButton";
import { colors } from "@/constants/colors";
import { useLastBackup } from "@/hooks/backup/useLastBackup";
import type { Destination, FileJob } from "@/hooks/export/useFileJob";
import { BackupIntro } from "./BackupIntro";

type Props = {
    job: FileJob;
    onBackUp: (to: Destination) => void;
};

export function BackupOverview({ job, onBackUp }: Props) {
    const navigation = useNavigation();
    const lastBackup = useLastBackup();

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
                <Row
                    icon="key-variant"
                    color={colors.sky}
                    title="Recovery code"
                    detail="The spare key to your journal and its backups"
                    onPress={() => navigation.navigate("RecoveryCode")}
                />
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
