import type { Context } from "@/actions/context";
import { measureJson } from "@/actions/export/measureJson";
import { measureConversations } from "@/database/repositories/exportSize";
import type { LeftOut } from "@/domain/archive/format";
import {
    chooseLeftOut,
    MAX_BACKUP_BYTES,
    roomTakenBy,
} from "@/domain/backup/backupSize";
import { BACKUP } from "@/domain/export/scope";

/** What a backup must leave out in order to fit. Undefined when everything fits. */
export async function findLeftOut(
    context: Context<"clock">
): Promise<LeftOut | undefined> {
    const size = await measureJson(context, BACKUP);
    const roomNeeded = roomTakenBy(size) - MAX_BACKUP_BYTES;
    if (roomNeeded <= 0) return undefined;
    return chooseLeftOut(await measureConversations(context.db), roomNeeded);
}
