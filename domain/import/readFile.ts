import type { LocalDate } from "@/domain/dates/localDate";
import { Refusal } from "@/domain/errors/Refusal";
import type { Progress } from "@/domain/work/progress";
import { readCsv } from "./csv/readCsv";
import { isDaylioBackup, readDaylioBackup } from "./daylioBackup";
import type { Diary } from "./diary";
import type { Incoming } from "./incoming";
import { parseArchive, readArchive } from "./readArchive";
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
    const text = decodeText(isZip(bytes) ? await unzipCheckIns(bytes) : bytes);
    const [firstCharacter] = /\S/.exec(text) ?? [];
    if (!firstCharacter) throw new Refusal("This file is empty.");
    await progress(0);
    // Not awaited, so that the text can be freed as soon as it is parsed.
    if (firstCharacter === "{") {
        return readArchive(parseArchive(text), progress).then(incoming => ({
            kind: "archive",
            incoming,
        }));
    }
    const diary = isDaylioBackup(text)
        ? await readDaylioBackup(text, progress)
        : await readCsv(text, today, progress);
    return { kind: "diary", diary };
}
