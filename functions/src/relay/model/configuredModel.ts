import * as logger from "firebase-functions/logger";
import { z } from "zod";
import type { Model } from "./model";
import { createOpenAiModel, TOKEN_FIELDS } from "./openAiModel";

const text = z.string().trim().min(1);

const modelSettings = z.object({
    MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
    MODEL_NAME: text,
    MODEL_API_KEY: text,
    MODEL_TOKEN_FIELD: z.enum(TOKEN_FIELDS).default("max_tokens"),
});

/** Null, which switches the AI features off, unless a server is named: no vendor is the default. */
export function configuredModel(
    env: Record<string, string | undefined>
): Model | null {
    const { data: settings, error } = modelSettings.safeParse(env);
    if (error) {
        const missing = error.issues.map(issue => issue.path[0]);
        logger.error("Model settings are missing", { missing });
        return null;
    }
    return createOpenAiModel({
        baseUrl: settings.MODEL_BASE_URL,
        name: settings.MODEL_NAME,
        apiKey: settings.MODEL_API_KEY,
        tokenField: settings.MODEL_TOKEN_FIELD,
    });
}
