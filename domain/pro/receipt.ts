import { z } from "zod";

const MAX_TOKEN_LENGTH = 20_000;

/** Proof of a purchase: Apple's signed transaction, or Play's purchase token. */
export const receiptSchema = z.object({
    platform: z.enum(["ios", "android"]),
    token: z.string().min(1).max(MAX_TOKEN_LENGTH),
});

export type Receipt = z.infer<typeof receiptSchema>;

export type StorePlatform = Receipt["platform"];
