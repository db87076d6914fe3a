import { useState } from "react";
import { useServices } from "@/hooks/contexts";

/** Opens the address or, where the device cannot, shows the instruction. */
export type Reach = (url: string, instruction: string) => void;

/** Calls or texts someone. Give `byHand` to a `ByHandDialog`. */
export function useReach() {
    const { links } = useServices();
    const [instruction, setInstruction] = useState<string | null>(null);
    const reach: Reach = async (url, words) => {
        if (!(await links.open(url))) setInstruction(words);
    };
    return {
        reach,
        byHand: { instruction, onClose: () => setInstruction(null) },
    };
}
