import { StackActions, useNavigation } from "@react-navigation/native";
import type { Routes } from "@/navigation/routes";

/** Puts another screen in this one's place. If Back has already closed this one, the screen below stays. */
export function useOpenInPlace() {
    const navigation = useNavigation();
    return <Name extends keyof Routes>(name: Name, params: Routes[Name]) => {
        const how = navigation.isFocused() ? "replace" : "push";
        navigation.dispatch(StackActions[how](name, params));
    };
}
