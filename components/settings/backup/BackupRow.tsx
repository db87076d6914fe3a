import { useNavigation } from "@react-navigation/native";
import { Row } from "@/components/common/rows/Row";
import { colors } from "@/constants/colors";
import { useLastBackup } from "@/hooks/backup/useLastBackup";

export function BackupRow() {
    const navigation = useNavigation();
    return (
        <Row
            icon="shield-lock"
            color={colors.sky}
            title="Back up"
            detail={useLastBackup()}
            onPress={() => navigation.navigate("Backup")}
        />
    );
}
