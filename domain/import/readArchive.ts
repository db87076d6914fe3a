import { z } from "zod";
import type { ByteSource } from "@/domain/archive/bytes";
import {
    archiveHeaderSchema,
    FORMAT_VERSION,
    NEWER_FILE_MESSAGE,
} from "@/domain/archive/format";
import {
    DAMAGED_FILE_MESSAGE,
    outlineJson,
    type PageSpan,
} from "@/domain/archive/jsonPages";
import { type UncheckedFile, upgradeFile } from "@/domain/archive/upgrade";
import { isInPossibleYear } from "@/domain/dates/calendar";
import {
    countOfEntity,
    ENTITIES,
    type Entities,
    keyOf,
    referencesOf,
} from "@/domain/entities/entities";
import { instantField, localDateField } from "@/domain/entities/fields";
import { Refusal } from "@/domain/errors/Refusal";
import { sumOf } from "@/domain/lists/sumOf";
import { inSteps, stepThrough } from "@/domain/work/inSteps";
import { type Progress, stageOf } from "@/domain/work/progress";
import { type ImportedName, noRecords, stagesBySize } from "./importedEntities";
import type { Incoming } from "./incoming";
import { toMessagePage } from "./messagePage";
import type { SkipReason } from "./skipped";
import { decodeText } from "./text";

/** The share of the time that goes on finding the file's pages. */
const OUTLINING = 0.25;

const identitySchema = archiveHeaderSchema
    .pick({ format: true, formatVersion: true })
    .loose();
const scopeSchema = archiveHeaderSchema.shape.scope.pick({
    notes: true,
    leftOut: true,
});
const datedSchema = z.object({ localDate: z.string() });

function parseJson(text: string): unknown {
    try {
        return JSON.parse(text);
    } catch {
        throw new Refusal(DAMAGED_FILE_MESSAGE);
    }
}

function listIn(file: UncheckedFile, name: ImportedName): unknown[] {
    const list = file[name] ?? [];
    if (!Array.isArray(list)) throw new Refusal(DAMAGED_FILE_MESSAGE);
    return list;
}

async function readOutline(source: ByteSource, progress: Progress) {
    const text = decodeText(await outlineJson(source, progress));
    const { data: outline } = identitySchema.safeParse(parseJson(text));
    if (!outline) throw new Refusal("This JSON file wasn't made by Moonpond.");
    if (outline.formatVersion > FORMAT_VERSION)
        throw new Refusal(NEWER_FILE_MESSAGE);
    return outline;
}

async function readPage(source: ByteSource, [start, end, isTooDeep]: PageSpan) {
    // Null fits no schema, so the item is skipped as damaged.
    if (isTooDeep) return [null];
    const items = decodeText(await source.read(start, end));
    return parseJson(`[${items}]`) as unknown[];
}

/** The file in today's format, with every list but that of its messages. */
async function readWithoutMessages(
    source: ByteSource,
    outline: UncheckedFile,
    progress: Progress
): Promise<UncheckedFile> {
    const file: UncheckedFile = { ...outline, Message: [] };
    const pages = Object.entries(file).flatMap(([key, spans]) => {
        if (!Array.isArray(spans)) return [];
        const list: unknown[] = [];
        file[key] = list;
        return spans.map((span: PageSpan) => ({ list, span }));
    });
    await stepThrough(pages, progress, async ({ list, span }) => {
        for (const item of await readPage(source, span)) list.push(item);
    });
    upgradeFile(file);
    return file;
}

/** Dates and times are the only fields that have a format. */
function reasonFor({ issues }: z.ZodError): SkipReason {
    return issues.every(({ code }) => code === "invalid_format")
        ? "bad-date"
        : "damaged";
}

/** The fields of a kind of record that hold a day or an instant. */
function dateFieldsOf(name: ImportedName): string[] {
    return Object.entries(ENTITIES[name].schema.shape).flatMap(
        ([field, schema]) => {
            const inner =
                schema instanceof z.ZodNullable ? schema.unwrap() : schema;
            return inner === localDateField || inner === instantField
                ? field
                : [];
        }
    );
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

type Check<Name extends ImportedName> = (
    raw: unknown
) => Entities[Name] | SkipReason;

/** Gives a function that turns one item of a list into a record, or says why it cannot. */
function createCheck<Name extends ImportedName>(
    name: Name,
    { records }: Incoming
): Check<Name> {
    const { schema, onArrival } = ENTITIES[name];
    const needed = referencesOf(name).flatMap(({ field, to, ifMissing }) => {
        if (!ifMissing) return [];
        const keys = new Set<unknown>(records[to].map(each => keyOf(to, each)));
        return { field, keys, ifMissing };
    });
    const dateFields = dateFieldsOf(name) as (keyof Entities[Name])[];
    const isImpossible = (date: unknown) =>
        typeof date === "string" && !isInPossibleYear(date);
    return raw => {
        const parsed = schema.safeParse(raw);
        if (!parsed.success) return reasonFor(parsed.error);
        const { data } = parsed;
        if (dateFields.some(field => isImpossible(data[field])))
            return "bad-date";
        for (const { field, keys, ifMissing } of needed)
            if (data[field] !== null && !keys.has(data[field]))
                return ifMissing;
        return refill(raw, Object.assign(data, onArrival?.(data)));
    };
}

/** Gives a function that takes a list's pages in order, returns their good records and notes the rest as skipped. */
function createSieve<Name extends ImportedName>(
    name: Name,
    check: Check<Name>,
    { skipped }: Incoming
) {
    const keys = new Set<string>();
    let itemsSeen = 0;

    function skip(raw: unknown, reason: SkipReason) {
        skipped.push({
            record: itemsSeen,
            reason,
            place: countOfEntity(name, 1),
            excerpt: datedSchema.safeParse(raw).data?.localDate ?? "",
        });
        return [];
    }

    return (page: readonly unknown[]): Entities[Name][] =>
        page.flatMap(raw => {
            itemsSeen += 1;
            const result = check(raw);
            if (typeof result === "string") return skip(raw, result);
            if (keys.has(keyOf(name, result))) return skip(raw, "repeated");
            keys.add(keyOf(name, result));
            return [result];
        });
}

/** Checks every message, and keeps only what it takes to read them again. */
async function listMessagePages(
    source: ByteSource,
    outline: UncheckedFile,
    incoming: Incoming,
    progress: Progress
) {
    const spans = listIn(outline, "Message") as PageSpan[];
    const check = createCheck("Message", incoming);
    const sieve = createSieve("Message", check, incoming);

    async function itemsAt(span: PageSpan) {
        const { formatVersion } = outline;
        const page = { formatVersion, Message: await readPage(source, span) };
        upgradeFile(page);
        return page.Message;
    }

    await stepThrough(spans, progress, async span => {
        incoming.messagePages.push(
            toMessagePage(sieve(await itemsAt(span)), async () =>
                (await itemsAt(span))
                    .map(check)
                    .filter(result => typeof result !== "string")
            )
        );
    });
}

/** Moonpond's own JSON. One bad record is skipped and does not cost the rest. */
export async function readArchive(
    source: ByteSource,
    progress: Progress
): Promise<Incoming> {
    const outline = await readOutline(source, stageOf(progress, 0, OUTLINING));
    const messageBytes = sumOf(
        listIn(outline, "Message") as PageSpan[],
        ([start, end]) => end - start
    );
    const reading = stageOf(progress, OUTLINING, 1);
    const othersShare = 1 - messageBytes / source.length;

    const file = await readWithoutMessages(
        source,
        outline,
        stageOf(reading, 0, othersShare / 2)
    );
    const { data: scope } = scopeSchema.safeParse(file.scope);
    if (!scope) throw new Refusal(DAMAGED_FILE_MESSAGE);
    const incoming: Incoming = {
        records: noRecords(),
        messagePages: [],
        madeIds: new Set(),
        hasNotes: scope.notes,
        leftOut: scope.leftOut,
        skipped: [],
    };

    const listOf = (name: ImportedName) =>
        scope.notes || !ENTITIES[name].isMostlyWriting
            ? listIn(file, name)
            : [];
    function checkList<Name extends ImportedName>(name: Name, stage: Progress) {
        const sieve = createSieve(name, createCheck(name, incoming), incoming);
        return inSteps(listOf(name), stage, page =>
            incoming.records[name].push(...sieve(page))
        );
    }
    const checking = stageOf(reading, othersShare / 2, othersShare);
    for (const [name, stage] of stagesBySize(checking, of => listOf(of).length))
        await checkList(name, stage);

    if (scope.notes) {
        const stage = stageOf(reading, othersShare, 1);
        await listMessagePages(source, outline, incoming, stage);
    }
    return incoming;
}
