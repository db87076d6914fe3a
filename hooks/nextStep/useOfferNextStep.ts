import { StackActions, useNavigation } from "@react-navigation/native";
import type { CheckInForm } from "@/domain/checkIn/checkInForm";
import { callsForNextStep } from "@/domain/nextStep/nextStep";
import { useServices } from "@/hooks/contexts";
import { dismissToast } from "@/hooks/toast/toast";
import { useNextStepStore } from "@/stores/nextStepStore";
import { useNextStepSetting } from "./useNextStepSetting";

/** Screens that can be closed on the way to Home without interrupting anything. */
const IDLE_SCREENS = ["Tabs", "History", "CheckIn"];

/**
 * Gives what to call once a new check-in is saved and its form has closed. It
 * says whether a next step will be offered. With the crisis card, a chat or a
 * CBT session open, the offer waits until Home is in front.
 */
export function useOfferNextStep(): (checkIn: CheckInForm) => boolean {
    const navigation = useNavigation();
    const { clock } = useServices();
    const { isOn } = useNextStepSetting();

    return checkIn => {
        if (!isOn || !callsForNextStep(checkIn, clock.now())) return false;
        useNextStepStore.setState({ checkInId: checkIn.id });
        const open = navigation.getState()?.routes ?? [];
        if (open.every(({ name }) => IDLE_SCREENS.includes(name))) {
            // The offer itself confirms the save.
            dismissToast();
            navigation.dispatch(StackActions.popTo("Tabs", { screen: "Home" }));
        }
        return true;
    };
}
