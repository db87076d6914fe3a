import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "@/hooks/contexts";

/** A tap on the reminder opens a check-in for today. */
export function useReminderTap() {
    const { clock, reminders } = useServices();
    const navigation = useNavigation();
    useEffect(
        () =>
            reminders.onOpened(() =>
                navigation.navigate("CheckIn", {
                    remindedAt: clock.now().getTime(),
                })
            ),
        [clock, navigation, reminders]
    );
}
