import { toUtf8 } from "@/domain/archive/bytes";
import { toLocalDate } from "@/domain/dates/localDate";
import type { ActivityTag } from "@/domain/entities/activityTag";
import type { Amount } from "@/domain/entities/amount";
import type { Entities, EntityName } from "@/domain/entities/entities";
import type { HealthDaily } from "@/domain/entities/healthDaily";
import type { ExportScope } from "@/domain/export/scope";
import type { ExportWriter } from "@/domain/export/writer";
import { withoutUnfinishedSteps } from "@/domain/health/healthDays";
import { pagesOf } from "@/domain/work/pages";
import { type Progress, stageOf } from "@/domain/work/progress";
import { answerSheet, programmeSheet } from "./cbtSheets";
import { BYTE_ORDER_MARK, csvLines } from "./csvLines";
import { dailySheet, type DailySource } from "./dailySheet";
import { entitySheetMaker } from "./entitySheet";
import { readmeOf } from "./readme";
import type { Sheet } from "./sheet";
import { zipFiles } from "./zipFiles";

/**
 * The share of the last stage's progress that goes on the daily table. The rest is
 * zipping.
 */
const DAILY_SHARE = 0.1;

/** The daily table needs no note, and ten years of them would stay in memory. */
const withoutNote = ({ note, ...checkIn }: Entities["MoodEntry"]) => checkIn;

export function createCsvWriter(scope: ExportScope, now: Date): ExportWriter {
    const files = new Map([["README.txt", [toUtf8(readmeOf(scope, now))]]]);

    function append<Row>(table: string, { columns, rows }: Sheet<Row>) {
        const fileName = `${table}.csv`;
        const parts = files.get(fileName) ?? [
            toUtf8(
                BYTE_ORDER_MARK + csvLines([columns.map(({ name }) => name)])
            ),
        ];
        files.set(fileName, parts);
        parts.push(
            toUtf8(csvLines(rows.map(row => columns.map(({ of }) => of(row)))))
        );
    }

    const entitySheet = entitySheetMaker();
    const tags: ActivityTag[] = [];
    const amounts: Amount[] = [];
    const entries: DailySource["entries"] = [];
    const health: HealthDaily[] = [];

    /**
     * Each page is also passed on to the tables that are made from it, Daily.csv
     * and CbtAnswer.csv.
     */
    const feed: { [Name in EntityName]?: (page: Entities[Name][]) => void } = {
        ActivityTag: page => tags.push(...page),
        Amount: page => amounts.push(...page),
        MoodEntry: page => entries.push(...page.map(withoutNote)),
        HealthDaily: page =>
            health.push(...withoutUnfinishedSteps(page, toLocalDate(now))),
        CbtProgress: page => append("CbtAnswer", answerSheet(page)),
    };

    async function appendDaily(progress: Progress) {
        const { columns, rows } = dailySheet({
            entries,
            tags,
            amounts,
            health: scope.types.includes("HealthDaily") ? health : null,
        });
        const pages = pagesOf(rows);
        for (const [index, page] of pages.entries()) {
            await progress(index / pages.length);
            append("Daily", { columns, rows: page });
        }
    }

    return {
        add(name, page) {
            append(name, entitySheet(name, page));
            feed[name]?.(page);
        },
        async finish(progress) {
            if (scope.types.includes("CbtProgress"))
                append("CbtProgram", programmeSheet());
            if (scope.types.includes("MoodEntry"))
                await appendDaily(stageOf(progress, 0, DAILY_SHARE));
            return zipFiles(files, now, stageOf(progress, DAILY_SHARE, 1));
        },
    };
}
