import { useWindowDimensions } from "react-native";
import { sizes } from "@/constants/layout";
import { useTextScale } from "@/hooks/contexts";

/**
 * The app's width divided by the text size: at 200%, 320 points hold as much text
 * as 160 would.
 */
export const useTextRoom = () =>
    Math.min(useWindowDimensions().width, sizes.column) / useTextScale();
