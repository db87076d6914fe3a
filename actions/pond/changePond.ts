import type { Context } from "@/actions/context";
import {
    listVisitors,
    putFrog,
    putVisitor,
} from "@/database/repositories/pond";
import { toLocalDate } from "@/domain/dates/localDate";
import { FROG_ID, frogNameSchema } from "@/domain/entities/frog";
import type { VisitorId } from "@/domain/entities/visitor";
import { parseOrRefuse } from "@/domain/errors/parseOrRefuse";
import { seatChanges } from "@/domain/pond/seating";
import { tidyName } from "@/domain/text/names";

/** A blank name takes the name away. */
export async function nameFrog(
    { db, clock }: Context<"clock">,
    typed: string
): Promise<void> {
    const name = parseOrRefuse(frogNameSchema, tidyName(typed));
    const updatedAt = clock.now().toISOString();
    await putFrog(db, { id: FROG_ID, name, updatedAt });
}

export function seatVisitor(
    { db, clock }: Context<"clock">,
    choice: { id: VisitorId; isSitting: boolean }
): Promise<void> {
    const now = clock.now();
    return db.transaction(async tx => {
        const changes = seatChanges(
            await listVisitors(tx),
            choice,
            toLocalDate(now),
            now.toISOString()
        );
        for (const visitor of changes) await putVisitor(tx, visitor);
    });
}
