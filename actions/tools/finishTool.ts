import type { Context } from "@/actions/context";
import {
    groundingDraft,
    insertToolSession,
} from "@/database/repositories/toolSessions";
import { momentOf } from "@/domain/dates/localDate";
import type { ToolSession } from "@/domain/entities/toolSession";

export type FinishedTool = Pick<ToolSession, "kind" | "durationSec" | "note">;

/** Logs the tool, and gives its session's id. */
export function finishTool(
    { db, clock, ids }: Context<"clock" | "ids">,
    tool: FinishedTool
): Promise<string> {
    const id = ids.next();
    const now = clock.now();
    return db.transaction(async tx => {
        await insertToolSession(tx, {
            id,
            ...tool,
            completedAt: now.toISOString(),
            ...momentOf(now),
            feltAfter: null,
        });
        if (tool.kind === "grounding") await groundingDraft.clear(tx);
        return id;
    });
}
