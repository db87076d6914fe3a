import { z } from "zod";
import { type Env, readEnv, textSetting } from "@/functions/src/readEnv";
import type { Model } from "./model";
import { createOpenAiModel, TOKEN_FIELDS } from "./openAiModel";

const modelSettings = z.object({
    MODEL_BASE_URL: z.url({ protocol: /^https?$/ }),
    MODEL_NAME: textSetting,
    MODEL_API_KEY: textSetting,
    MODEL_TOKEN_FIELD: z.enum(TOKEN_FIELDS).default("max_tokens"),
});

/** Null, which switches the AI features off, unless a server is named: no vendor is the default. */
export function configuredModel(env: Env): Model | null {
    const settings = readEnv("Model", modelSettings, env);
    if (!settings) return null;
    return createOpenAiModel({
        baseUrl: settings.MODEL_BASE_URL,
        name: settings.MODEL_NAME,
        apiKey: settings.MODEL_API_KEY,
        tokenField: settings.MODEL_TOKEN_FIELD,
    });
}
