import {
    checkBackup,
    isBackup,
    openBackup,
} from "../../domain/archive/backupEnvelope";
import { noProgress } from "../../domain/archive/progress";
import { toLocalDate } from "../../domain/dates/localDate";
import { type FileContents, readFile } from "../../domain/import/readFile";
import { FileTooLarge, isTooLarge } from "../../domain/import/sizeLimit";
import type { Cipher } from "../../services/cipher/cipher";
import type { Clock } from "../../services/clock/clock";
import type { PickedFile } from "../../services/files/files";

/** A backup whose recovery code has yet to be given. */
export type LockedBackup = { kind: "locked"; bytes: Uint8Array };

export type ImportSource = FileContents & { recoveryCode?: string };

/** Reads the file, and touches nothing. */
export async function openImport(
    { clock }: { clock: Clock },
    file: PickedFile,
    progress = noProgress
): Promise<ImportSource | LockedBackup> {
    if (isTooLarge(file.size)) throw new FileTooLarge();
    const bytes = await file.read();
    if (!isBackup(bytes))
        return readFile(bytes, toLocalDate(clock.now()), progress);
    checkBackup(bytes);
    return { kind: "locked", bytes };
}

export async function unlockImport(
    { cipher, clock }: { cipher: Cipher; clock: Clock },
    { bytes }: LockedBackup,
    recoveryCode: string,
    progress = noProgress
): Promise<ImportSource> {
    const json = await openBackup(bytes, recoveryCode, cipher);
    const contents = await readFile(json, toLocalDate(clock.now()), progress);
    return { ...contents, recoveryCode };
}
