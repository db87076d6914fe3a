import { countOf, formatCount } from "@/domain/text/wording";

/** `some` of `all` days. */
export type Share = { some: number; all: number };

/** "12 of 28 days". */
export function describeShare({ some, all }: Share): string {
    return `${formatCount(some)} of ${countOf(all, "day")}`;
}
