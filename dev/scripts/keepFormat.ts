// Writes the fixtures by which every later version is held to today's formats.
import { mkdirSync, rmSync, writeFileSync } from "node:fs";
import { adoptRecoveryCode } from "@/actions/backup/adoptRecoveryCode";
import { obtainRecoveryCode } from "@/actions/backup/obtainRecoveryCode";
import { shareBackup } from "@/actions/backup/shareBackup";
import { buildExport } from "@/actions/export/buildExport";
import { FORMAT_VERSION } from "@/domain/archive/format";
import { EVERYTHING } from "@/domain/export/scope";
import { testContext } from "@/test/builders/context";
import { fakeFiles } from "@/test/fakes/fakeFiles";
import { nodeCipher } from "@/test/fakes/nodeCipher";
import { FULL_DATABASE_DAY, writeFullDatabase } from "./fullDatabase";

/** Raise it with each release that changes the format. */
const LAST_RELEASED_FORMAT = 2;

async function keepFormat(version: number) {
    if (version <= LAST_RELEASED_FORMAT)
        throw new Error(
            `Format ${version} is released, so its files are never remade. Raise FORMAT_VERSION first.`
        );
    const folder = `test/fixtures/format-${version}`;
    rmSync(folder, { recursive: true, force: true });
    mkdirSync(folder);
    const context = {
        ...(await testContext(
            `${FULL_DATABASE_DAY}T21:04`,
            `${folder}/journal.db`
        )),
        files: fakeFiles(),
        cipher: nodeCipher,
    };
    const { db, files } = context;
    await writeFullDatabase(context);

    const { code } = await obtainRecoveryCode(context);
    await adoptRecoveryCode(context, code);
    await shareBackup(context);
    for (const format of ["json", "csv"] as const)
        await files.share(
            await buildExport(context, { format, scope: EVERYTHING })
        );
    await db.close();

    writeFileSync(`${folder}/recovery-code.txt`, `${code}\n`);
    for (const { type, bytes } of files.shared)
        writeFileSync(`${folder}/journal.${type}`, bytes);
}

void keepFormat(FORMAT_VERSION);
