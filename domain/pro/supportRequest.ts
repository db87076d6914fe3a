import { z } from "zod";
import { formatCount } from "@/domain/text/wording";

export const SUPPORT_TOPICS = [
    "Question",
    "Problem",
    "Billing",
    "Idea",
] as const;
export const SUPPORT_MESSAGE_LIMIT = 2000;

/** Whatever has been typed so far. */
export const supportDraftSchema = z.object({
    topic: z.enum(SUPPORT_TOPICS),
    message: z.string(),
});

export const supportRequestSchema = supportDraftSchema.extend({
    message: z
        .string()
        .trim()
        .min(1, "Write a few words first.")
        .max(
            SUPPORT_MESSAGE_LIMIT,
            `A message holds up to ${formatCount(SUPPORT_MESSAGE_LIMIT)} characters.`
        ),
});

export type SupportRequest = z.infer<typeof supportRequestSchema>;
