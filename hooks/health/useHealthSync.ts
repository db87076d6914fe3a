import { useQuery } from "@tanstack/react-query";
import { syncHealth } from "@/actions/health/healthLink";
import type { LinkStatus } from "@/domain/health/linkStatus";
import { useActionContext, useToday } from "@/hooks/contexts";
import { useOnAppState } from "@/hooks/phone/useForeground";
import { useAccess } from "@/hooks/pro/useAccess";
import { useSettings } from "@/hooks/records/useSettings";

/** Reads from the health store when the link becomes active, and as each day turns. */
export function useHealthSync() {
    const context = useActionContext();
    const today = useToday();
    const canRead = useAccess().can("health");
    const isActive = useSettings().healthLinked && canRead;
    const { data, isError, refetch } = useQuery({
        queryKey: ["healthSync", isActive, today],
        queryFn: () => syncHealth(context),
        enabled: isActive,
        gcTime: 0,
    });
    const status: LinkStatus | null = isError
        ? { state: "failed" }
        : (data ?? null);
    return {
        status,
        readAgain() {
            if (isActive) void refetch({ cancelRefetch: false });
        },
    };
}

export function useHealthUpkeep() {
    useOnAppState("active", useHealthSync().readAgain);
}
