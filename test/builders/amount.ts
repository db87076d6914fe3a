import type { Amount } from "@/domain/entities/amount";

/** A count that adds up over the day. Its id is its name, unless it is given one. */
export function anAmount(name: string, fields: Partial<Amount> = {}): Amount {
    return {
        id: name,
        name,
        kind: "count",
        unit: null,
        perDay: "sum",
        icon: null,
        archived: false,
        position: null,
        updatedAt: "2027-01-01T00:00:00.000Z",
        ...fields,
    };
}
