import * as logger from "firebase-functions/logger";
import { z } from "zod";

export type Env = Record<string, string | undefined>;

export const textSetting = z.string().trim().min(1);

/** Null if any is missing or wrong. Their names are logged, and never their values. */
export function readEnv<Settings>(
    of: "Model" | "Store" | "Ceiling",
    schema: z.ZodType<Settings>,
    env: Env
): Settings | null {
    const result = schema.safeParse(env);
    if (result.success) return result.data;
    const missing = result.error.issues.map(issue => issue.path[0]);
    logger.error(`${of} settings are missing or wrong`, { missing });
    return null;
}
