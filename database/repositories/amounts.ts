import type { Queries } from "@/database/database";
import { inUsersOrder } from "@/database/inUsersOrder";
import { amounts } from "@/database/schema/records";
import type { Amount } from "@/domain/entities/amount";

/** Every amount, archived ones too. */
export function listAmounts(db: Queries): Promise<Amount[]> {
    return db.select().from(amounts).orderBy(inUsersOrder(amounts)).all();
}
