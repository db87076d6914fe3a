import type { Context } from "@/actions/context";
import { buildExport } from "@/actions/export/buildExport";
import { recoveryCode } from "@/database/repositories/backupState";
import { sealBackup } from "@/domain/backup/backupEnvelope";
import { type LocalDate, toLocalDate } from "@/domain/dates/localDate";
import { Refusal } from "@/domain/errors/Refusal";
import { EVERYTHING } from "@/domain/export/scope";
import { noProgress, stageOf } from "@/domain/work/progress";

/** The rest of the time goes on sealing. */
const EXPORT_SHARE = 0.9;

/** Gives the backup's day. It does not count yet: the sheet may have been dismissed. */
export async function shareBackup(
    context: Context<"clock" | "cipher" | "files">,
    progress = noProgress
): Promise<LocalDate> {
    const { db, clock, cipher, files } = context;
    const recovery = await recoveryCode.read(db);
    if (!recovery?.isStoredElsewhere)
        throw new Refusal("Store your recovery code before you back up.");

    // It must work when nothing can be saved. A restore updates the reports.
    const json = await buildExport(
        context,
        { format: "json", scope: EVERYTHING, readOnly: true },
        stageOf(progress, 0, EXPORT_SHARE)
    );
    const bytes = await sealBackup(json.bytes, recovery.code, cipher);
    await progress(1);

    const today = toLocalDate(clock.now());
    const type = "moonpond";
    await files.share({
        name: `moonpond-backup-${today}.${type}`,
        type,
        bytes,
    });
    return today;
}
