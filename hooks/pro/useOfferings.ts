import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/hooks/contexts";

/** The plans and their prices, asked for afresh each time the paywall opens. */
export function useOfferings() {
    const { purchases } = useServices();
    return useQuery({
        queryKey: ["offerings"],
        queryFn: () => purchases.getOfferings(),
        gcTime: 0,
    });
}
