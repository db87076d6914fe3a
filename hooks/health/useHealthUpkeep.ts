import { useOnAppState } from "@/hooks/app/useForeground";
import { useHealthSync } from "./useHealthSync";

export function useHealthUpkeep() {
    useOnAppState("active", useHealthSync().readAgain);
}
