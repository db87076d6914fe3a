import type { Queries } from "@/database/database";
import { frog, visitors } from "@/database/schema/records";
import { type Frog, sayableName } from "@/domain/entities/frog";
import { type Visitor, visitorSchema } from "@/domain/entities/visitor";
import { stateValue } from "./storedValue";

/** Kept apart from its visitor, because a restore can give that visitor an earlier arrival. */
export const lastArrival = stateValue(
    "pond.lastArrival",
    visitorSchema.pick({ localDate: true, arrivedAt: true })
);

/** In the order in which they came. */
export async function listVisitors(db: Queries): Promise<Visitor[]> {
    return db
        .select()
        .from(visitors)
        .orderBy(visitors.localDate, visitors.arrivedAt);
}

export async function putVisitor(db: Queries, visitor: Visitor): Promise<void> {
    await db
        .insert(visitors)
        .values(visitor)
        .onConflictDoUpdate({ target: visitors.id, set: visitor });
}

export async function findFrogName(db: Queries): Promise<string | null> {
    const [row] = await db.select({ name: frog.name }).from(frog);
    return sayableName(row?.name ?? "");
}

export async function putFrog(db: Queries, record: Frog): Promise<void> {
    await db
        .insert(frog)
        .values(record)
        .onConflictDoUpdate({ target: frog.id, set: record });
}
