import type { Context } from "@/actions/context";
import { readAccess } from "@/actions/pro/readAccess";
import { Refusal } from "@/domain/errors/Refusal";
import type { Progress } from "@/domain/work/progress";
import type { SendFile } from "@/services/files/files";
import { buildExport, type ExportRequest } from "./buildExport";

export type SendOptions = {
    progress?: Progress;
    /** Takes the file in place of the share sheet. */
    send?: SendFile;
};

export async function requireExport(context: Context<"clock" | "secrets">) {
    if (!(await readAccess(context)).can("export"))
        throw new Refusal("Export is part of Pro. Backing up is always free.");
}

export async function shareExport(
    context: Context<"clock" | "secrets" | "files">,
    request: ExportRequest,
    { progress, send = context.files.share }: SendOptions = {}
): Promise<void> {
    await requireExport(context);
    await send(await buildExport(context, request, progress));
}
