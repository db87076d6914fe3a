import { sourceOf } from "@/domain/archive/bytes";
import { FORMAT_NAME } from "@/domain/archive/format";
import {
    DAMAGED_FILE_MESSAGE,
    startsLikeJsonObject,
} from "@/domain/archive/jsonPages";
import type { LocalDate } from "@/domain/dates/localDate";
import { Refusal } from "@/domain/errors/Refusal";
import type { Progress } from "@/domain/work/progress";
import { buildDiary } from "./buildDiary";
import type { Diary } from "./diary";
import { recognise } from "./formats/formats";
import type { Incoming } from "./incoming";
import {
    checkTableSize,
    hasTooManyParts,
    MAX_RECORDS,
    MAX_TABLE_BYTES,
    PastLimit,
} from "./limits";
import { type OpenTable, openTable, readOpenTable } from "./openTable";
import { readArchive } from "./readArchive";
import { readTable } from "./table/readTable";
import { decodeText, startOf } from "./text";
import { isZip, unzipCheckIns } from "./unzip";

export type FileContents =
    { kind: "diary"; diary: Diary } | { kind: "archive"; incoming: Incoming };

const OUR_MARK = new RegExp(`"format"\\s*:\\s*"${FORMAT_NAME}"`);
const JSON_LIST = /^\s*\[\s*[[\]{]/;

/** Our own JSON starts with its mark, unless a tool has sorted its keys. Only ours may be large. */
function isOurJson(bytes: Uint8Array): boolean {
    return (
        startsLikeJsonObject(bytes) &&
        (OUR_MARK.test(startOf(bytes)) ||
            bytes.length > MAX_TABLE_BYTES ||
            OUR_MARK.test(decodeText(bytes)))
    );
}

function parseJson(bytes: Uint8Array): unknown {
    checkTableSize(bytes.length);
    const text = decodeText(bytes);
    if (hasTooManyParts(text, /[[{]/g))
        throw new PastLimit(MAX_RECORDS, "records");
    try {
        return JSON.parse(text);
    } catch {
        throw new Refusal(DAMAGED_FILE_MESSAGE);
    }
}

/** The reader of another app's backup or JSON. Null for a file that is neither. */
function findListReader(bytes: Uint8Array, today: LocalDate) {
    if (!startsLikeJsonObject(bytes) && !JSON_LIST.test(startOf(bytes)))
        return recognise(format => format.fromBytes?.(bytes));
    const json = parseJson(bytes);
    const known = recognise(format => format.fromJson?.(json, today));
    if (
        known &&
        known.reader.items.length > MAX_RECORDS &&
        !known.reader.isBackup
    )
        throw new PastLimit(MAX_RECORDS, "records");
    if (known) return known;
    throw new Refusal(
        "This JSON file is of a kind that Moonpond doesn't know. If its app can export a CSV, import that instead."
    );
}

/** Goes by what a file holds, since names get changed on the way. */
export async function readFile(
    file: Uint8Array,
    today: LocalDate,
    progress: Progress
): Promise<FileContents | OpenTable> {
    const { bytes, others } = isZip(file)
        ? await unzipCheckIns(file)
        : { bytes: file, others: new Map<string, Uint8Array>() };
    if (isOurJson(bytes)) {
        const incoming = await readArchive(sourceOf(bytes), progress);
        return { kind: "archive", incoming };
    }
    await progress(0);

    const list = findListReader(bytes, today);
    if (list) {
        const diary = await buildDiary(
            { app: list.app, ...list.reader },
            progress
        );
        return { kind: "diary", diary };
    }

    const table = readTable(bytes, today);
    await progress(0);
    const known = recognise(format => format.fromTable?.(table, today, others));
    const open = openTable(table, known, today);
    const needsChecking =
        !known || open.columns.some(({ role }) => role !== "leftOut");
    return needsChecking ? open : readOpenTable(open, open.columns, progress);
}
