import { useNavigation } from "@react-navigation/native";
import { colors } from "@/constants/colors";
import { useBackupOffer } from "@/hooks/backup/useBackupOffer";
import { OfferCard } from "./OfferCard";

export function BackupOffer() {
    const navigation = useNavigation();
    const { isShown, putAway } = useBackupOffer();
    if (!isShown) return null;

    function accept() {
        putAway();
        navigation.navigate("Backup");
    }

    return (
        <OfferCard
            icon="shield-lock"
            color={colors.sky}
            title="Keep a backup"
            detail="Your journal lives only on this phone. A backup is free."
            onPress={accept}
            onDismiss={putAway}
        />
    );
}
