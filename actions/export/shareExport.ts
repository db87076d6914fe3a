import type { Progress } from "../../domain/archive/progress";
import { Refusal } from "../../domain/errors/Refusal";
import type { Files } from "../../services/files/files";
import { type AccessContext, readAccess } from "../pro/readAccess";
import {
    buildExport,
    type ExportContext,
    type ExportRequest,
} from "./buildExport";

type Context = ExportContext & AccessContext & { files: Files };

export async function shareExport(
    context: Context,
    request: ExportRequest,
    progress?: Progress
): Promise<void> {
    if (!(await readAccess(context)).can("export"))
        throw new Refusal("Export is part of Pro. Backing up is always free.");
    await context.files.share(await buildExport(context, request, progress));
}
