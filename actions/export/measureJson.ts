import type { Context } from "@/actions/context";
import { measureRecords } from "@/database/repositories/exportSize";
import { BYTES_PER_MB } from "@/domain/archive/format";
import {
    AFTER_LAST_RECORD,
    createJsonWriter,
} from "@/domain/export/jsonWriter";
import { entitiesIn, type ExportScope } from "@/domain/export/scope";
import { isTooLarge } from "@/domain/import/limits";
import { noProgress } from "@/domain/work/progress";

/** The most bytes that this scope's JSON can take, found without building it. */
export async function measureJson(
    { db, clock }: Context<"clock">,
    scope: ExportScope
) {
    const size = { messageBytes: 0, otherBytes: 0, otherRecords: 0 };
    const withoutRecords = createJsonWriter(scope, clock.now());
    for (const name of entitiesIn(scope)) {
        await withoutRecords.add(name, []);
        const { bytes, records } = await measureRecords(db, name, scope);
        const part = name === "Message" ? "messageBytes" : "otherBytes";
        size[part] += bytes + AFTER_LAST_RECORD.length;
        if (name !== "Message") size.otherRecords += records;
    }
    size.otherBytes += (await withoutRecords.finish(noProgress)).length;
    return size;
}

/** The size in MB of a JSON export that import would refuse. Null for one that it reads. */
export async function sizeIfTooLargeToImport(
    context: Context<"clock">,
    scope: ExportScope
): Promise<number | null> {
    const { messageBytes, otherBytes } = await measureJson(context, scope);
    const bytes = messageBytes + otherBytes;
    return isTooLarge(bytes) ? Math.ceil(bytes / BYTES_PER_MB) : null;
}
