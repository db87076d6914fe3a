import type { Context } from "@/actions/context";
import { buildExport } from "@/actions/export/buildExport";
import type { SendOptions } from "@/actions/export/shareExport";
import { recoveryCode } from "@/database/repositories/backupState";
import type { LeftOut } from "@/domain/archive/format";
import { createBackupSink } from "@/domain/backup/backupEnvelope";
import { type LocalDate, toLocalDate } from "@/domain/dates/localDate";
import { Refusal } from "@/domain/errors/Refusal";
import { BACKUP } from "@/domain/export/scope";

type Options = SendOptions & {
    /** What `findLeftOut` found, once the user has agreed to it. */
    leftOut?: LeftOut;
};

/**
 * Makes and shares a backup, and returns its date. It does not record that as the
 * last backup, because the user may not have kept the file.
 */
export async function shareBackup(
    context: Context<"clock" | "cipher" | "files">,
    { leftOut, progress, send = context.files.share }: Options = {}
): Promise<LocalDate> {
    const { db, clock, cipher } = context;
    const recovery = await recoveryCode.read(db);
    if (!recovery?.isStoredElsewhere)
        throw new Refusal("Store your recovery code before you back up.");

    const { bytes } = await buildExport(
        context,
        {
            format: "json",
            scope: { ...BACKUP, leftOut },
            jsonSink: await createBackupSink(recovery.code, cipher),
        },
        progress
    );

    const today = toLocalDate(clock.now());
    const type = "moonpond";
    await send({ name: `moonpond-backup-${today}.${type}`, type, bytes });
    return today;
}
