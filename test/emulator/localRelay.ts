// The deployed handlers and model client, in this process: the Functions
// emulator would start one process for each of 30 calls at once.
import { createRelay } from "@/functions/src/relay/createRelay";
import { freeTokensPerDay } from "@/functions/src/relay/freeTokensPerDay";
import { configuredModel } from "@/functions/src/relay/model/configuredModel";

export function localRelay(now: Date, settings = {}, model?) {
    const env = { MODEL_NAME: "local", MODEL_API_KEY: "none", ...settings };
    const host = {
        now: () => now,
        signingKey: () => "test",
        secrets: [],
        freeTokensPerDay: freeTokensPerDay(env),
    };
    return createRelay(host, () => model ?? configuredModel(env));
}

export const outcomeOf = promise =>
    promise.then(
        () => "ok",
        error => error.details?.reason ?? error.code
    );

export async function atOnce(count, act) {
    const calls = Array.from({ length: count }, (_, n) => outcomeOf(act(n)));
    return (await Promise.all(calls)).sort();
}

export const times = (count, item) => Array(count).fill(item);
