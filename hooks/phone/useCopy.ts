import { useServices } from "@/hooks/contexts";
import { toast } from "@/hooks/toast/toast";

/** Copies a text, and tells the user whether that worked. */
export function useCopy(): (text: string, confirmation: string) => void {
    const { clipboard } = useServices();
    return async (text, confirmation) => {
        if (await clipboard.copy(text)) toast(confirmation);
        else toast("That couldn't be copied.", { tone: "problem" });
    };
}
