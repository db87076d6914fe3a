import { z } from "zod";

const failureSchema = z.object({
    status: z.number().optional(),
    httpStatusCode: z.number().optional(),
});

/** The one part of a store's error that is safe to log: the rest can hold the token. */
export function statusOf(error: unknown): number | undefined {
    const { data } = failureSchema.safeParse(error);
    return data?.httpStatusCode ?? data?.status;
}
