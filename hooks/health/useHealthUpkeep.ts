import { useOnAppState } from "@/hooks/phone/useForeground";
import { useHealthSync } from "./useHealthSync";

export function useHealthUpkeep() {
    useOnAppState("active", useHealthSync().readAgain);
}
