import { useNavigation } from "@react-navigation/native";
import {
    answerBackupOffer,
    type BackupOfferKind,
} from "@/actions/backup/backupOffer";
import { colors } from "@/constants/colors";
import { useAction } from "@/hooks/actions/useAction";
import { OfferCard } from "./OfferCard";

type Props = { kind: BackupOfferKind };

const OFFERS = {
    code: {
        route: "RecoveryCode",
        icon: "key-variant",
        title: "Keep a spare key",
        detail: "Get a recovery code, for when you change phones.",
    },
    backup: {
        route: "Backup",
        icon: "shield-lock",
        title: "Keep a backup",
        detail: "Your journal lives only on this phone. A backup is free.",
    },
} as const;

export function BackupOffer({ kind }: Props) {
    const navigation = useNavigation();
    const answer = useAction(answerBackupOffer);
    const { route, ...content } = OFFERS[kind];
    const putAway = () => answer.run(kind);

    function accept() {
        putAway();
        navigation.navigate(route);
    }

    return (
        <OfferCard
            {...content}
            color={colors.sky}
            onPress={accept}
            onDismiss={putAway}
        />
    );
}
