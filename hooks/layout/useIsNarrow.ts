import { useWindowDimensions } from "react-native";

const NARROW = 360;

/** True on the smallest phones, where a row has no room to spare. */
export const useIsNarrow = () => useWindowDimensions().width < NARROW;
