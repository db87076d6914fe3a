import { and, eq, sql } from "drizzle-orm";
import type { Queries } from "@/database/database";
import { type QuotaKind, quotaUsed } from "@/database/schema/internal";
import type { LocalDate } from "@/domain/dates/localDate";

export async function readQuotaUsed(
    db: Queries,
    kind: QuotaKind,
    period: LocalDate
): Promise<number> {
    const [row] = await db
        .select()
        .from(quotaUsed)
        .where(and(eq(quotaUsed.kind, kind), eq(quotaUsed.period, period)));
    return row?.used ?? 0;
}

export async function spendQuota(
    db: Queries,
    kind: QuotaKind,
    period: LocalDate
): Promise<void> {
    await db
        .insert(quotaUsed)
        .values({ kind, period, used: 1 })
        .onConflictDoUpdate({
            target: [quotaUsed.kind, quotaUsed.period],
            set: { used: sql`${quotaUsed.used} + 1` },
        });
}
