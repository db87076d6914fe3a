import { useNavigation } from "@react-navigation/native";

/** Closes this screen. A second call while it slides away does not close the one below. */
export function useGoBack(): () => void {
    const navigation = useNavigation();
    return () => {
        if (navigation.isFocused()) navigation.goBack();
    };
}
