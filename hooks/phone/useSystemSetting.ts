import { useQuery } from "@tanstack/react-query";
import { useOnAppState } from "./useForeground";

/** Something the user can change in the system settings, so it is read again on return. */
export function useSystemSetting<Value>(
    name: string,
    read: () => Promise<Value>
) {
    const query = useQuery({
        queryKey: ["phone", name],
        queryFn: read,
        gcTime: 0,
    });
    useOnAppState("active", () => void query.refetch());
    return query;
}
