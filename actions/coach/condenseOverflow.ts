import type { Context } from "@/actions/context";
import { hasAiConsent } from "@/database/repositories/aiConsent";
import { findMemory, putMemory } from "@/database/repositories/coachMemory";
import { fitNotes } from "@/domain/entities/coachMemory";

const INTRODUCTION =
    "These are more of your notes about me, from earlier conversations. Keep them too.";

/**
 * Has the model work the notes that an import had no room for into the
 * summary. Unless it answers with notes, they stay and wait for the next try.
 */
export async function condenseOverflow({
    db,
    clock,
    relay,
}: Context<"clock" | "relay">): Promise<void> {
    const before = await findMemory(db);
    if (!before?.overflow || !(await hasAiConsent(db))) return;

    const { summary: notes, overflow } = fitNotes(before.overflow);
    const answer = await relay
        .condenseMemory({
            memory: before.summary,
            messages: [{ role: "user", text: `${INTRODUCTION}\n${notes}` }],
        })
        .catch(() => null);
    if (!answer?.summary) return;

    await db.transaction(async tx => {
        const current = await findMemory(tx);
        // The answer must not undo a Clear or an import that happened meanwhile.
        if (
            current?.summary === before.summary &&
            current.overflow === before.overflow
        )
            await putMemory(tx, {
                summary: answer.summary,
                overflow,
                updatedAt: clock.now().toISOString(),
            });
    });
}
