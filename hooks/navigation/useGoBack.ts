import { useNavigation } from "@react-navigation/native";

/** Closes this screen. If the user has already left it, as they can while a save is under way, the screen in front stays. */
export function useGoBack(): () => void {
    const navigation = useNavigation();
    return () => {
        if (navigation.isFocused()) navigation.goBack();
    };
}
