import { z } from "zod";
import { type Env, readEnv } from "@/functions/src/readEnv";

const ceilingSettings = z.object({
    FREE_TOKENS_PER_DAY: z
        .string()
        .regex(/^\d+$/)
        .transform(Number)
        .default(500_000_000),
});

/** What all free accounts together may spend. A mistyped setting allows nothing, and is logged. */
export const freeTokensPerDay = (env: Env) =>
    readEnv("Ceiling", ceilingSettings, env)?.FREE_TOKENS_PER_DAY ?? 0;
