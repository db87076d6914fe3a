import { lastBackupDay } from "@/database/repositories/backupState";
import { describeLastBackup } from "@/domain/export/lastBackup";
import { useToday } from "@/hooks/contexts";
import { useStateValue } from "@/hooks/records/useStateValue";

/** When the last backup was made, in words. */
export function useLastBackup(): string {
    const today = useToday();
    const { data: day } = useStateValue(lastBackupDay);
    return day === undefined
        ? "For a new phone"
        : describeLastBackup(day, today);
}
