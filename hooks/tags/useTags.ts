import { listTags } from "@/database/repositories/activityTags";
import { activityTags } from "@/database/schema/records";
import { useRecords } from "@/hooks/records/useRecords";

/** Every tag, archived ones too. */
export function useTags() {
    return useRecords({ key: ["tags"], from: [activityTags], read: listTags });
}
