import { joinBytes, toUtf8 } from "@/domain/archive/bytes";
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
            complete: isComplete(scope),
            from: scope.range?.from ?? null,
            to: scope.range?.to ?? null,
            notes: scope.notes,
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

/** Writes one record a line: small, yet fit to read, search and compare. */
export function createJsonWriter(scope: ExportScope, now: Date): ExportWriter {
    const header = Object.entries(headerOf(scope, now)).map(
        ([key, value]) => `\n  "${key}": ${JSON.stringify(value)}`
    );
    const arrays = new Map<string, Uint8Array[]>();

    function append(key: string, records: object[]) {
        const parts = arrays.get(key) ?? [];
        arrays.set(key, parts);
        if (records.length === 0) return;
        const lines = records.map(record => `\n    ${JSON.stringify(record)}`);
        parts.push(toUtf8((parts.length > 0 ? "," : "") + lines.join()));
    }

    return {
        add: (name, page) => append(name, withAiMarks(name, page)),
        async finish() {
            if (scope.types.includes("CbtProgress"))
                append("CbtProgram", programmeOutlines());
            return joinBytes([
                toUtf8(`{${header.join()}`),
                ...[...arrays].flatMap(([key, parts]) => [
                    toUtf8(`,\n  "${key}": [`),
                    ...parts,
                    toUtf8(parts.length > 0 ? "\n  ]" : "]"),
                ]),
                toUtf8("\n}\n"),
            ]);
        },
    };
}
