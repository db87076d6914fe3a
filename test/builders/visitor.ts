import { type LocalDate, toInstant } from "@/domain/dates/localDate";
import { NEVER_EDITED } from "@/domain/entities/mergeRules";
import type { Visitor, VisitorId } from "@/domain/entities/visitor";

export function aVisitor(
    id: VisitorId,
    localDate: LocalDate,
    values: Partial<Visitor> = {}
): Visitor {
    return {
        id,
        localDate,
        arrivedAt: toInstant(localDate, "12:00").toISOString(),
        isSitting: null,
        updatedAt: NEVER_EDITED,
        ...values,
    };
}
