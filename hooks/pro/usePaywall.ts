import { useIsFocused, useNavigation } from "@react-navigation/native";
import { useEffect, useState } from "react";
import { awaitsStore } from "@/domain/pro/access";
import { toast } from "@/hooks/toast/toast";
import { useAccess } from "./useAccess";

/** Closes the paywall when Pro arrives, whether bought, restored or approved later. */
export function usePaywall() {
    const navigation = useNavigation();
    const isFocused = useIsFocused();
    const access = useAccess();
    const isPro = access.status === "pro";
    const [openedAsPro] = useState(isPro);
    const isDone = isPro && !openedAsPro && isFocused;

    useEffect(() => {
        if (!isDone) return;
        toast("Pro is on");
        navigation.goBack();
    }, [isDone, navigation]);

    return {
        isAlreadyPro: isPro && openedAsPro,
        mayHaveRenewed: awaitsStore(access),
    };
}
