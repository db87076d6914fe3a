import { adoptRecoveryCode } from "@/actions/backup/adoptRecoveryCode";
import { findLeftOut } from "@/actions/backup/findLeftOut";
import { shareBackup } from "@/actions/backup/shareBackup";
import {
    type LockedBackup,
    openImport,
    unlockImport,
} from "@/actions/import/openImport";
import { previewImport } from "@/actions/import/previewImport";
import { runImport } from "@/actions/import/runImport";
import { createBackupSink, openBackup } from "@/domain/backup/backupEnvelope";
import { NO_ANSWERS } from "@/domain/import/diary";
import type { Progress } from "@/domain/work/progress";
import type { OutgoingFile } from "@/services/files/files";
import { fakeFiles } from "@/test/fakes/fakeFiles";
import { nodeCipher } from "@/test/fakes/nodeCipher";
import type { testContext } from "./context";
import { aPickedFile } from "./importing";

type Context = Awaited<ReturnType<typeof testContext>>;

export const A_RECOVERY_CODE = "01ABCDEFGHJKMNPQRSTVWXYZ";

export async function sealBackup(json: Uint8Array, code = A_RECOVERY_CODE) {
    const sink = await createBackupSink(code, nodeCipher);
    await sink.write(json);
    return sink.close();
}

export async function jsonInBackup(file: Uint8Array, code = A_RECOVERY_CODE) {
    const json = await openBackup(file, code, nodeCipher);
    return json.read(0, json.length);
}

/** The file of a user who agrees to leave out whatever does not fit. */
export async function backupOf(phone: Context, progress?: Progress) {
    const context = { ...phone, files: fakeFiles(), cipher: nodeCipher };
    await adoptRecoveryCode(context, A_RECOVERY_CODE);
    await shareBackup(context, {
        leftOut: await findLeftOut(context),
        progress,
    });
    return (context.files.shared[0] as OutgoingFile).bytes;
}

export async function restoreInto(
    phone: Context,
    file: Uint8Array,
    progress?: Progress
) {
    const context = { ...phone, cipher: nodeCipher };
    const locked = (await openImport(
        context,
        aPickedFile(file)
    )) as LockedBackup;
    const source = await unlockImport(
        context,
        locked,
        A_RECOVERY_CODE,
        progress
    );
    const preview = await previewImport(context, source, NO_ANSWERS, progress);
    return runImport(context, preview, progress);
}
