import { useWindowDimensions } from "react-native";
import { clamp } from "@/domain/statistics/clamp";
import { useTextScale } from "@/hooks/contexts";

const HEIGHT_FOR_FULL_SIZE = 840;
const SMALLEST = 0.45;

/**
 * Shrinks a drawing on a short screen or with large text, to keep the words and
 * button under it in sight.
 */
export function useArtScale() {
    const room = useWindowDimensions().height / useTextScale();
    return clamp(room / HEIGHT_FOR_FULL_SIZE, SMALLEST, 1);
}
