import { useNavigation } from "@react-navigation/native";
import { colors } from "@/constants/colors";
import { backupOfferAnswered } from "@/database/repositories/backupState";
import { useAction } from "@/hooks/actions/useAction";
import { OfferCard } from "./OfferCard";

export function BackupOffer() {
    const navigation = useNavigation();
    const { run: putAway } = useAction(({ db }) =>
        backupOfferAnswered.write(db, true)
    );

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
