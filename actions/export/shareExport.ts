import type { Context } from "@/actions/context";
import { readAccess } from "@/actions/pro/readAccess";
import { Refusal } from "@/domain/errors/Refusal";
import type { Progress } from "@/domain/work/progress";
import { buildExport, type ExportRequest } from "./buildExport";

export async function shareExport(
    context: Context<"clock" | "secrets" | "files">,
    request: ExportRequest,
    progress?: Progress
): Promise<void> {
    if (!(await readAccess(context)).can("export"))
        throw new Refusal("Export is part of Pro. Backing up is always free.");
    await context.files.share(await buildExport(context, request, progress));
}
