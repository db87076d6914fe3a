import type { Context } from "@/actions/context";
import { stateValue } from "@/database/repositories/storedValue";
import { MS_PER_DAY } from "@/domain/dates/localDate";
import { instantField } from "@/domain/entities/fields";

/** The app is not told when a payment is declined, so it stops waiting after this long. */
const LONGEST_WAIT_MS = 3 * MS_PER_DAY;

/** When the store last said that a payment is waiting for approval. */
export const paymentPendingSince = stateValue(
    "paymentPendingSince",
    instantField
);

export async function isPaymentPending({
    db,
    clock,
}: Context<"clock">): Promise<boolean> {
    const since = await paymentPendingSince.read(db);
    return (
        since !== null &&
        clock.now().getTime() - Date.parse(since) < LONGEST_WAIT_MS
    );
}
