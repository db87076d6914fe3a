import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";
import { useServices } from "../app/contexts";

/** A tap on the reminder opens the check-in. */
export function useReminderTap() {
    const { reminders } = useServices();
    const navigation = useNavigation();
    useEffect(
        () => reminders.onOpened(() => navigation.navigate("CheckIn")),
        [navigation, reminders]
    );
}
