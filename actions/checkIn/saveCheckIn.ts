import type { Context } from "@/actions/context";
import { listAmounts } from "@/database/repositories/amounts";
import { checkInDraft } from "@/database/repositories/checkInDrafts";
import { findCheckIn, putCheckIn } from "@/database/repositories/moodEntries";
import { forgetReplacedNote } from "@/database/repositories/pastImports";
import type { CheckInForm } from "@/domain/checkIn/checkInForm";
import { toLocalDate } from "@/domain/dates/localDate";
import { scoreOf } from "@/domain/entities/moodEntry";
import { Refusal } from "@/domain/errors/Refusal";

/** Adds the check-in or, if its id is known, changes it. */
export function saveCheckIn(
    { db, clock }: Context<"clock">,
    form: CheckInForm
): Promise<void> {
    const now = clock.now();
    return db.transaction(async tx => {
        const saved = await findCheckIn(tx, form.id);
        // After a flight west, a saved check-in can be dated tomorrow. It keeps its day.
        if (
            form.localDate > toLocalDate(now) &&
            form.localDate !== saved?.localDate
        ) {
            throw new Refusal(
                "That day hasn't come yet. Choose today or earlier."
            );
        }
        // An amount may have been deleted since its value was entered.
        const amountIds = (await listAmounts(tx)).map(amount => amount.id);
        await putCheckIn(tx, {
            ...form,
            amounts: Object.fromEntries(
                Object.entries(form.amounts).filter(([id]) =>
                    amountIds.includes(id)
                )
            ),
            moodScore: scoreOf(form.mood),
            note: form.note || null,
            createdAt: saved?.createdAt ?? now.toISOString(),
            updatedAt: now.toISOString(),
        });
        await checkInDraft(form.id).clear(tx);
        if (saved) await forgetReplacedNote(tx, form.id);
    });
}
