import { z } from "zod";
import {
    archiveHeaderSchema,
    FORMAT_VERSION,
    NEWER_FILE_MESSAGE,
} from "@/domain/archive/format";
import { upgradeFile } from "@/domain/archive/upgrade";
import { countOfEntity, ENTITIES, keyOf } from "@/domain/entities/entities";
import { Refusal } from "@/domain/errors/Refusal";
import { mapInSteps } from "@/domain/work/inSteps";
import type { Progress } from "@/domain/work/progress";
import { type ImportedName, noRecords, stagesBySize } from "./importedEntities";
import type { Incoming } from "./incoming";
import type { SkipReason } from "./skipped";

const DAMAGED =
    "This file is damaged or incomplete. Try another copy, or export it again.";

const identitySchema = archiveHeaderSchema
    .pick({ format: true, formatVersion: true })
    .loose();
const scopeSchema = archiveHeaderSchema.shape.scope.pick({ notes: true });
const datedSchema = z.object({ localDate: z.string() });

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        throw new Refusal(DAMAGED);
    }
}

export function parseArchive(text: string) {
    const { data: file } = identitySchema.safeParse(parseJson(text));
    if (!file) throw new Refusal("This JSON file wasn't made by Moonpond.");
    if (file.formatVersion > FORMAT_VERSION)
        throw new Refusal(NEWER_FILE_MESSAGE);
    upgradeFile(file);
    const { data: scope } = scopeSchema.safeParse(file.scope);
    if (!scope) throw new Refusal(DAMAGED);
    const hasNotes = scope.notes;

    function listOf(name: ImportedName): unknown[] {
        const list = file?.[name] ?? [];
        if (!Array.isArray(list)) throw new Refusal(DAMAGED);
        return hasNotes || !ENTITIES[name].isMostlyWriting ? list : [];
    }
    return { hasNotes, listOf };
}

/** Dates and times are the only fields that have a format. */
function reasonFor({ issues }: z.ZodError): SkipReason {
    return issues.every(({ code }) => code === "invalid_format")
        ? "bad-date"
        : "damaged";
}

/** Leaves only the checked fields in the file's own object, so that no record is in memory twice. */
function refill<Checked extends object>(
    raw: unknown,
    checked: Checked
): Checked {
    const fields = raw as Record<string, unknown>;
    for (const field in fields)
        if (!Object.hasOwn(checked, field)) fields[field] = undefined;
    return Object.assign(fields, checked);
}

async function readList<Name extends ImportedName>(
    name: Name,
    list: readonly unknown[],
    { records, skipped }: Incoming,
    progress: Progress
) {
    const keys = new Set<string>();
    const { schema, parent, onArrival } = ENTITIES[name];
    const parentKeys = new Set<unknown>(
        parent && records[parent.to].map(each => keyOf(parent.to, each))
    );

    function take(raw: unknown): SkipReason | null {
        const parsed = schema.safeParse(raw);
        if (!parsed.success) return reasonFor(parsed.error);
        const { data } = parsed;
        if (parent && !parentKeys.has(data[parent.field]))
            return "no-conversation";
        const record = refill(raw, Object.assign(data, onArrival?.(data)));
        if (keys.has(keyOf(name, record))) return "repeated";
        keys.add(keyOf(name, record));
        records[name].push(record);
        return null;
    }

    await mapInSteps(list, progress, (raw, index) => {
        const reason = take(raw);
        if (!reason) return;
        skipped.push({
            record: index + 1,
            reason,
            place: countOfEntity(name, 1),
            excerpt: datedSchema.safeParse(raw).data?.localDate ?? "",
        });
    });
}

/** Moonpond's own JSON. One bad record is skipped and does not cost the rest. */
export async function readArchive(
    { hasNotes, listOf }: ReturnType<typeof parseArchive>,
    progress: Progress
): Promise<Incoming> {
    const incoming: Incoming = {
        records: noRecords(),
        madeIds: new Set(),
        hasNotes,
        skipped: [],
    };
    for (const [name, stage] of stagesBySize(progress, of => listOf(of).length))
        await readList(name, listOf(name), incoming, stage);
    return incoming;
}
