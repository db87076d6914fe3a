import type { AppDriver } from "./AppDriver";
import { openYourData } from "./yourData";

export async function openImport(app: AppDriver) {
    await openYourData(app);
    await app.tap(/^Import a file/);
}

/** Hands the Import screen a file, as the phone's picker would. */
export async function pickFile(app: AppDriver, contents: string | Uint8Array) {
    const chooser = app.page.waitForEvent("filechooser");
    await app.tap(/^Choose (a|another) file$/);
    const file = {
        name: "diary",
        mimeType: "application/octet-stream",
        buffer: Buffer.from(contents),
    };
    await (await chooser).setFiles(file);
}

/** Hands over a plain table, and accepts the proposals for its columns and moods. */
export async function previewTable(app: AppDriver, table: string) {
    await pickFile(app, table);
    await app.tap("Looks right");
    await app.tap("Continue");
}
