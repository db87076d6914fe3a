import type { Context } from "@/actions/context";
import {
    checkBackup,
    isBackup,
    openBackup,
} from "@/domain/backup/backupEnvelope";
import {
    parseRecoveryCode,
    RECOVERY_CODE_LENGTH,
} from "@/domain/backup/recoveryCode";
import { toLocalDate } from "@/domain/dates/localDate";
import { Refusal } from "@/domain/errors/Refusal";
import { type FileContents, readFile } from "@/domain/import/readFile";
import { FileTooLarge, isTooLarge } from "@/domain/import/sizeLimit";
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
): Promise<ImportSource | LockedBackup> {
    if (isTooLarge(file.size)) throw new FileTooLarge();
    const bytes = await file.read();
    if (!isBackup(bytes))
        return readFile(bytes, toLocalDate(clock.now()), progress);
    checkBackup(bytes);
    return { kind: "locked", bytes };
}

export async function unlockImport(
    { cipher, clock }: Context<"cipher" | "clock">,
    { bytes }: LockedBackup,
    typedCode: string,
    progress = noProgress
): Promise<ImportSource> {
    const recoveryCode = parseRecoveryCode(typedCode);
    if (!recoveryCode) {
        throw new Refusal(
            `A recovery code has ${RECOVERY_CODE_LENGTH} letters and digits. Check it and try again.`
        );
    }
    const json = await openBackup(bytes, recoveryCode, cipher);
    const contents = await readFile(json, toLocalDate(clock.now()), progress);
    return { ...contents, recoveryCode };
}
