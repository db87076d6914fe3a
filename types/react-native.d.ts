import type { NativeSyntheticEvent } from "react-native";

// View takes key events from a hardware keyboard, but its types leave them out.
declare module "react-native" {
    interface ViewProps {
        onKeyDown?: (event: NativeSyntheticEvent<{ key: string }>) => void;
    }
}
