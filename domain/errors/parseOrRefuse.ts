import type { ZodType } from "zod";
import { Refusal } from "./Refusal";

/** For a schema whose messages are written for the user: refuses with the first. */
export function parseOrRefuse<Value>(
    schema: ZodType<Value>,
    input: unknown
): Value {
    const result = schema.safeParse(input);
    if (!result.success) throw new Refusal(result.error.issues[0]?.message);
    return result.data;
}
