import { useServices } from "@/hooks/contexts";
import { toast } from "@/hooks/toast/toast";

/** Opens a web page, and gives its address if the phone cannot. */
export function useOpenLink(): (url: string) => void {
    const { links } = useServices();
    return async url => {
        if (!(await links.open(url)))
            toast(`This phone couldn't open ${url}`, { tone: "problem" });
    };
}
