import type { Context } from "@/actions/context";
import {
    listAmounts,
    listValuesOf,
    putAmount,
} from "@/database/repositories/amounts";
import { type AmountForm, isSameAmount } from "@/domain/amounts/amountForm";
import { describeRange, fitsKind } from "@/domain/amounts/amountKinds";
import { formatAmountValue } from "@/domain/amounts/amountWording";
import { Refusal } from "@/domain/errors/Refusal";

/** Changes the amount with this id or, without one, makes a new one. */
export function saveAmount(
    { db, clock, ids }: Context<"clock" | "ids">,
    {
        id = ids.next(),
        ...form
    }: AmountForm & { id?: string; archived: boolean }
): Promise<void> {
    return db.transaction(async tx => {
        const all = await listAmounts(tx);
        const saved = all.find(amount => amount.id === id);
        if (all.some(other => other !== saved && isSameAmount(other, form)))
            throw new Refusal("You already have an amount with that name.");
        if (saved && saved.kind !== form.kind) {
            const values = await listValuesOf(tx, id);
            const misfit = values.find(
                ({ value }) => !fitsKind(form.kind, value)
            );
            if (misfit)
                throw new Refusal(
                    `One of your check-ins has ${formatAmountValue(saved, misfit.value)}, which isn't ${describeRange(form.kind)}. Choose another kind.`
                );
        }
        await putAmount(tx, {
            position: null,
            ...saved,
            ...form,
            id,
            updatedAt: clock.now().toISOString(),
        });
    });
}

/** Puts the amounts with these ids in this order. */
export function arrangeAmounts(
    { db, clock }: Context<"clock">,
    order: string[]
): Promise<void> {
    const updatedAt = clock.now().toISOString();
    return db.transaction(async tx => {
        for (const amount of await listAmounts(tx)) {
            const position = order.includes(amount.id)
                ? order.indexOf(amount.id)
                : null;
            if (position !== amount.position)
                await putAmount(tx, { ...amount, position, updatedAt });
        }
    });
}
