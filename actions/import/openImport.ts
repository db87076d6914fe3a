import type { Context } from "@/actions/context";
import {
    BackupTooLarge,
    checkBackup,
    isBackup,
    openBackup,
    SIGNATURE_BYTES,
} from "@/domain/backup/backupEnvelope";
import { MAX_BACKUP_BYTES } from "@/domain/backup/backupSize";
import { requireRecoveryCode } from "@/domain/backup/recoveryCode";
import { toLocalDate } from "@/domain/dates/localDate";
import { FileTooLarge, isTooLarge } from "@/domain/import/limits";
import type { OpenTable } from "@/domain/import/openTable";
import { readArchive } from "@/domain/import/readArchive";
import { type FileContents, readFile } from "@/domain/import/readFile";
import { noProgress } from "@/domain/work/progress";
import type { PickedFile } from "@/services/files/files";

/** A backup whose recovery code has yet to be given. */
export type LockedBackup = { kind: "locked"; bytes: Uint8Array };

export type ImportSource = FileContents & { recoveryCode?: string };

/** Reads the file, and touches nothing. */
export async function openImport(
    { clock }: Context<"clock">,
    file: PickedFile,
    progress = noProgress
): Promise<ImportSource | LockedBackup | OpenTable> {
    await progress(0);
    if (isTooLarge(file.size) && !isBackup(await file.read(SIGNATURE_BYTES)))
        throw new FileTooLarge();
    if (file.size > MAX_BACKUP_BYTES) throw new BackupTooLarge();
    const bytes = await file.read();
    if (!isBackup(bytes))
        return readFile(bytes, toLocalDate(clock.now()), progress);
    checkBackup(bytes);
    return { kind: "locked", bytes };
}

export async function unlockImport(
    { cipher }: Context<"cipher">,
    { bytes }: LockedBackup,
    typedCode: string,
    progress = noProgress
): Promise<ImportSource> {
    const recoveryCode = requireRecoveryCode(typedCode);
    const json = await openBackup(bytes, recoveryCode, cipher);
    const incoming = await readArchive(json, progress);
    return { kind: "archive", incoming, recoveryCode };
}
