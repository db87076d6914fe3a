import { setTimeout as pause } from "node:timers/promises";
import { RELAY_SILENCE_MS } from "@/domain/relay/limits";
import { RelayError } from "@/domain/relay/RelayError";
import type { Model } from "@/functions/src/relay/model/model";
import { likelyTokensFor } from "@/functions/src/relay/model/tokens";
import { scriptedAnswer } from "./scriptedAnswer";

const FIRST_WORD_MS = 300;
const WORD_MS = 30;

/** Types out a scripted answer. Text with #refuse, #cut or #silent in it makes it fail that way. */
export const standInModel: Model = {
    async *answer(prompt, { onCost }) {
        const asks = (failure: string) =>
            prompt.at(-1)?.content.includes(`#${failure}`);

        await pause(FIRST_WORD_MS + (asks("silent") ? RELAY_SILENCE_MS : 0));
        if (asks("refuse")) throw new RelayError("refused");
        const words = scriptedAnswer(prompt).split(/(?<= )/);
        for (const [index, word] of words.entries()) {
            if (index === 6 && asks("cut")) throw new RelayError("unavailable");
            yield word;
            await pause(WORD_MS);
        }
        onCost(likelyTokensFor(prompt, words.join("")));
    },
};
