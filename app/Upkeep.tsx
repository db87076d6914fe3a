import { useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useSpareKeyUpkeep } from "@/hooks/backup/useSpareKeyUpkeep";
import { useCoachUpkeep } from "@/hooks/coach/useCoachUpkeep";
import { useHealthUpkeep } from "@/hooks/health/useHealthSync";
import { useProUpkeep } from "@/hooks/pro/useProUpkeep";
import { whenQuiet } from "@/hooks/records/whenQuiet";
import { useReminderUpkeep } from "@/hooks/reminder/useReminderUpkeep";
import { useReportUpkeep } from "@/hooks/reports/useReportUpkeep";
import { useSearchUpkeep } from "@/hooks/search/useSearchUpkeep";

/** The jobs that run behind the screens. They start once the first screen has what it needs. */
export function Upkeep() {
    const cache = useQueryClient();
    const [hasStarted, setHasStarted] = useState(false);
    useEffect(() => whenQuiet(cache, [() => setHasStarted(true)]), [cache]);
    return hasStarted && <Jobs />;
}

function Jobs() {
    useSpareKeyUpkeep();
    useReminderUpkeep();
    useProUpkeep();
    useHealthUpkeep();
    useReportUpkeep();
    useCoachUpkeep();
    useSearchUpkeep();
    return null;
}
