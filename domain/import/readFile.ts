import { sourceOf } from "@/domain/archive/bytes";
import { startsLikeJsonObject } from "@/domain/archive/jsonPages";
import type { LocalDate } from "@/domain/dates/localDate";
import { Refusal } from "@/domain/errors/Refusal";
import type { Progress } from "@/domain/work/progress";
import { readCsv } from "./csv/readCsv";
import { isDaylioBackup, readDaylioBackup } from "./daylioBackup";
import type { Diary } from "./diary";
import type { Incoming } from "./incoming";
import { readArchive } from "./readArchive";
import { decodeText } from "./text";
import { isZip, unzipCheckIns } from "./unzip";

export type FileContents =
    { kind: "diary"; diary: Diary } | { kind: "archive"; incoming: Incoming };

/** Goes by what a file holds, since names get changed on the way. */
export async function readFile(
    bytes: Uint8Array,
    today: LocalDate,
    progress: Progress
): Promise<FileContents> {
    const contents = isZip(bytes) ? await unzipCheckIns(bytes) : bytes;
    if (startsLikeJsonObject(contents)) {
        const incoming = await readArchive(sourceOf(contents), progress);
        return { kind: "archive", incoming };
    }
    const text = decodeText(contents);
    if (!/\S/.test(text)) throw new Refusal("This file is empty.");
    await progress(0);
    const diary = isDaylioBackup(text)
        ? await readDaylioBackup(text, progress)
        : await readCsv(text, today, progress);
    return { kind: "diary", diary };
}
