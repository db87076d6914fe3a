import { Refusal } from "../errors/Refusal";

export const FREE_ENTRIES_PER_WEEK = 5;

export function entriesLeftAfter(created: number): number {
    return Math.max(0, FREE_ENTRIES_PER_WEEK - created);
}

export class QuotaReached extends Refusal {
    override name = "QuotaReached";

    constructor() {
        super(
            "This week's free entries are used. Your draft is kept for Monday."
        );
    }
}
