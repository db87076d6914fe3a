import { toUtf8 } from "../../archive/bytes";
import type { Entities, EntityName } from "../../archive/entities";
import { stageOf } from "../../archive/progress";
import { toLocalDate } from "../../dates/localDate";
import type { ActivityTag } from "../../entities/activityTag";
import type { Conversation } from "../../entities/conversation";
import type { HealthDaily } from "../../entities/healthDaily";
import { withoutUnfinishedSteps } from "../../patterns/finishedHealth";
import { pagesOf } from "../pages";
import type { ExportScope } from "../scope";
import type { ExportWriter } from "../writer";
import { type Column, columnsOf } from "./columns";
import { BYTE_ORDER_MARK, csvLines } from "./csvLines";
import { dailySheet, type DailySource } from "./dailySheet";
import { readmeOf } from "./readme";
import { zipFiles } from "./zipFiles";

/** How much of the finishing is the daily table. The rest is zipping. */
const DAILY_SHARE = 0.1;

export function createCsvWriter(scope: ExportScope, now: Date): ExportWriter {
    const files = new Map([["README.txt", [toUtf8(readmeOf(scope, now))]]]);

    function append<Row>(table: string, columns: Column<Row>[], rows: Row[]) {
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

    const tags = new Map<string, ActivityTag>();
    const conversations = new Map<string, Conversation>();
    const entries: DailySource["entries"] = [];
    const health: HealthDaily[] = [];

    /** What later tables need from each record. */
    const keep: { [Name in EntityName]?: (record: Entities[Name]) => void } = {
        ActivityTag: tag => tags.set(tag.id, tag),
        Conversation: conversation =>
            conversations.set(conversation.id, conversation),
        MoodEntry: ({ localDate, createdAt, moodScore, tagIds }) =>
            entries.push({ localDate, createdAt, moodScore, tagIds }),
        HealthDaily: day => health.push(day),
    };

    return {
        add(name, page) {
            page.forEach(record => keep[name]?.(record));
            append(name, columnsOf(name, { tags, conversations }), page);
        },
        async finish(progress) {
            if (scope.types.includes("MoodEntry")) {
                const { columns, rows } = dailySheet({
                    entries,
                    tags: [...tags.values()],
                    health: scope.types.includes("HealthDaily")
                        ? withoutUnfinishedSteps(health, toLocalDate(now))
                        : null,
                });
                const pages = pagesOf(rows);
                for (const [index, page] of pages.entries()) {
                    await progress((DAILY_SHARE * index) / pages.length);
                    append("Daily", columns, page);
                }
            }
            return zipFiles(files, now, stageOf(progress, DAILY_SHARE, 1));
        },
    };
}
