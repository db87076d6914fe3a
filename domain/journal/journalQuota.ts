import { Refusal } from "@/domain/errors/Refusal";

export const FREE_ENTRIES_PER_WEEK = 5;

export const QUOTA_MESSAGE = `You've used this week's ${FREE_ENTRIES_PER_WEEK} free entries. Your draft is kept, and can be saved from Monday.`;

export function entriesLeftAfter(created: number): number {
    return Math.max(0, FREE_ENTRIES_PER_WEEK - created);
}

export class QuotaReached extends Refusal {
    override name = "QuotaReached";

    constructor() {
        super(QUOTA_MESSAGE);
    }
}
