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

/** Longer than the pause between two preloaded tabs, so that the tabs go first. */
const QUIET_MS = 250;

/** The jobs that run behind the screens. They start once the first screen has what it needs. */
export function Upkeep() {
    const cache = useQueryClient();
    const [hasStarted, setHasStarted] = useState(false);
    useEffect(
        () => whenQuiet(cache, () => setHasStarted(true), QUIET_MS),
        [cache]
    );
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
