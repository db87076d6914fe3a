import { createPlainSink, toUtf8 } from "@/domain/archive/bytes";
import {
    type ArchiveHeader,
    FORMAT_NAME,
    FORMAT_VERSION,
} from "@/domain/archive/format";
import {
    ENTITIES,
    type Entities,
    type EntityName,
} from "@/domain/entities/entities";
import { programmeOutlines } from "./programmeOutlines";
import { type ExportScope, isComplete } from "./scope";
import type { ExportWriter } from "./writer";

function headerOf(scope: ExportScope, now: Date): ArchiveHeader {
    return {
        format: FORMAT_NAME,
        formatVersion: FORMAT_VERSION,
        exportedAt: now.toISOString(),
        scope: {
            complete: isComplete(scope) && !scope.leftOut,
            from: scope.range?.from ?? null,
            to: scope.range?.to ?? null,
            notes: scope.notes,
            leftOut: scope.leftOut,
        },
    };
}

function withAiMarks<Name extends EntityName>(
    name: Name,
    page: Entities[Name][]
): object[] {
    const mark = ENTITIES[name].aiMark;
    if (!mark) return page;
    return page.map(record => ({ ...record, [mark.name]: mark.of(record) }));
}

const RECORD_INDENT = "\n    ";
export const AFTER_LAST_RECORD = "\n  ";

/** The most bytes that a record with these fields takes beside their values. */
export function bytesAroundValues(name: EntityName, fields: string[]): number {
    const mark = ENTITIES[name].aiMark;
    const keys = fields.map(field => `"${field}":`);
    if (mark) keys.push(`"${mark.name}":false`);
    return `,${RECORD_INDENT}{${keys.join()}}`.length;
}

/** Writes one record a line: small, yet fit to read, search and compare. */
export function createJsonWriter(
    scope: ExportScope,
    now: Date,
    sink = createPlainSink()
): ExportWriter {
    const header = Object.entries(headerOf(scope, now)).map(
        ([key, value]) => `\n  "${key}": ${JSON.stringify(value)}`
    );
    let list: { key: string; isEmpty: boolean } | null = null;

    const write = (text: string) => sink.write(toUtf8(text));

    /** What must come before the next key: the header at first, and later the end of the open list. */
    function textBeforeNextKey() {
        if (!list) return `{${header.join()}`;
        return list.isEmpty ? "]" : `${AFTER_LAST_RECORD}]`;
    }

    async function append(key: string, records: object[]) {
        if (list?.key !== key) {
            await write(`${textBeforeNextKey()},\n  "${key}": [`);
            list = { key, isEmpty: true };
        }
        if (records.length === 0) return;
        const lines = records.map(each => RECORD_INDENT + JSON.stringify(each));
        await write((list.isEmpty ? "" : ",") + lines.join());
        list.isEmpty = false;
    }

    return {
        add: (name, page) => append(name, withAiMarks(name, page)),
        async finish() {
            if (scope.types.includes("CbtProgress"))
                await append("CbtProgram", programmeOutlines());
            await write(`${textBeforeNextKey()}\n}\n`);
            return sink.close();
        },
    };
}
