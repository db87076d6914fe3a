import { useState } from "react";
import { countExport } from "@/actions/export/countExport";
import { sizeIfTooLargeToImport } from "@/actions/export/measureJson";
import { shareExport } from "@/actions/export/shareExport";
import { ENTITY_TABLES } from "@/database/schema/entityTables";
import { lastDays } from "@/domain/dates/localDate";
import { EVERYTHING, type ExportScope } from "@/domain/export/scope";
import type { ExportFormat } from "@/domain/export/writer";
import { useServices, useToday } from "@/hooks/contexts";
import { useConfirmOwner } from "@/hooks/lock/useOwnerPrompt";
import { useRecords } from "@/hooks/records/useRecords";
import { toast } from "@/hooks/toast/toast";
import { type Destination, useFileJob } from "./useFileJob";

export const RECENT_DAYS = 90;

export type ExportPeriod = "all" | "recent" | "chosen";
export type ExportContents = Omit<ExportScope, "range">;

type JobRequest = { to: Destination; acceptsSize?: boolean };
type SizeWarning = { to: Destination; sizeMb: number };

export function useExport() {
    const { clock } = useServices();
    const recent = lastDays(RECENT_DAYS, useToday());
    const confirmOwner = useConfirmOwner();
    const [format, setFormat] = useState<ExportFormat>("csv");
    const [contents, setContents] = useState<ExportContents>(EVERYTHING);
    const [period, setPeriod] = useState<ExportPeriod>("all");
    const [chosen, setChosenDates] = useState(recent);
    const [sizeWarning, setSizeWarning] = useState<SizeWarning | null>(null);

    const range = { all: null, recent, chosen }[period];
    const scope = { ...contents, range };
    const counts = useRecords({
        key: ["exportCounts", range],
        from: Object.values(ENTITY_TABLES),
        read: db => countExport({ db, clock }, range),
        keepPrevious: true,
    });
    const job = useFileJob(
        async (context, { to, acceptsSize }: JobRequest, tools) => {
            await tools.progress(0);
            if (format === "json" && !acceptsSize) {
                const sizeMb = await sizeIfTooLargeToImport(context, scope);
                if (sizeMb) return setSizeWarning({ to, sizeMb });
            }
            await shareExport(context, { format, scope }, tools);
            if (to === "folder") toast("Saved to your folder");
        }
    );

    async function start(to: Destination) {
        if (await confirmOwner("Export your journal")) job.run({ to });
    }

    function exportAnyway() {
        if (sizeWarning) job.run({ to: sizeWarning.to, acceptsSize: true });
        setSizeWarning(null);
    }

    return {
        format,
        setFormat,
        scope,
        setContents,
        period,
        setPeriod,
        setChosenDates,
        counts,
        job,
        start,
        sizeWarning,
        exportAnyway,
        closeSizeWarning: () => setSizeWarning(null),
    };
}
