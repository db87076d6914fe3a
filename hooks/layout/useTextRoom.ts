import { useWindowDimensions } from "react-native";
import { sizes } from "@/constants/layout";
import { useTextScale } from "@/hooks/contexts";

/** The app's width as text sees it: at 200%, 320 points hold what 160 would. */
export const useTextRoom = () =>
    Math.min(useWindowDimensions().width, sizes.column) / useTextScale();
