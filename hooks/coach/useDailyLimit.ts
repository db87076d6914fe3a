import { useNavigation } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import { awaitsStore } from "@/domain/pro/access";
import { useIsHardMoment } from "@/hooks/home/useIsHardMoment";
import { useAccess } from "@/hooks/pro/useAccess";
import { toast } from "@/hooks/toast/toast";

/**
 * Gives what to call when the day's free conversations are used up. It opens
 * the Paywall, except for someone who is at risk, is having a hard moment or
 * may have paid already. They are told of the limit and pointed to help.
 */
export function useDailyLimit({ isAtRisk = false } = {}) {
    const navigation = useNavigation();
    const isHardMoment = useIsHardMoment();
    const mayHavePaid = awaitsStore(useAccess());

    // A ref, because the relay's refusal can arrive later, after the user has
    // opened the crisis card.
    const maySell = useRef(false);
    useEffect(() => {
        maySell.current = !isAtRisk && !isHardMoment && !mayHavePaid;
    });

    /** `record` is one that the user wanted to talk about. */
    return (record?: { isAtRisk: boolean }): void => {
        if (!navigation.isFocused()) return;
        if (maySell.current && !record?.isAtRisk)
            return navigation.navigate("Paywall", { reason: "unlimitedCoach" });
        toast(
            "No new conversations until midnight. Crisis help is still here.",
            { tone: "problem" }
        );
    };
}
