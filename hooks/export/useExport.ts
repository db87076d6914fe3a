import { useState } from "react";
import { countExport } from "@/actions/export/countExport";
import { shareExport } from "@/actions/export/shareExport";
import { ENTITY_TABLES } from "@/database/schema/entityTables";
import { lastDays } from "@/domain/dates/localDate";
import { EVERYTHING, type ExportScope } from "@/domain/export/scope";
import type { ExportFormat } from "@/domain/export/writer";
import { useServices, useToday } from "@/hooks/contexts";
import { useConfirmOwner } from "@/hooks/lock/useOwnerPrompt";
import { useRecords } from "@/hooks/records/useRecords";
import { useFileJob } from "./useFileJob";

export const RECENT_DAYS = 90;

export type ExportPeriod = "all" | "recent" | "chosen";
export type ExportContents = Omit<ExportScope, "range">;

export function useExport() {
    const { clock } = useServices();
    const recent = lastDays(RECENT_DAYS, useToday());
    const confirmOwner = useConfirmOwner();
    const [format, setFormat] = useState<ExportFormat>("csv");
    const [contents, setContents] = useState<ExportContents>(EVERYTHING);
    const [period, setPeriod] = useState<ExportPeriod>("all");
    const [chosen, setChosenDates] = useState(recent);

    const range = { all: null, recent, chosen }[period];
    const scope = { ...contents, range };
    const counts = useRecords({
        key: ["exportCounts", range],
        from: Object.values(ENTITY_TABLES),
        read: db => countExport({ db, clock }, range),
        keepPrevious: true,
    });
    const job = useFileJob((context, progress) =>
        shareExport(context, { format, scope }, progress)
    );

    async function start() {
        if (await confirmOwner("Export your journal")) job.run();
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
    };
}
