import { useSpareKeyUpkeep } from "@/hooks/backup/useSpareKeyUpkeep";
import { useCoachUpkeep } from "@/hooks/coach/useCoachUpkeep";
import { useHealthUpkeep } from "@/hooks/health/useHealthUpkeep";
import { useProUpkeep } from "@/hooks/pro/useProUpkeep";
import { useReminderUpkeep } from "@/hooks/reminder/useReminderUpkeep";
import { useReportUpkeep } from "@/hooks/reports/useReportUpkeep";

/** The jobs that run behind the screens. No screen waits for one. */
export function Upkeep() {
    useSpareKeyUpkeep();
    useReminderUpkeep();
    useProUpkeep();
    useHealthUpkeep();
    useReportUpkeep();
    useCoachUpkeep();
    return null;
}
