import { EventSourceParserStream } from "eventsource-parser/stream";
import { z } from "zod";

const optionalText = z.string().nullish();

// Every field is optional: servers also send chunks that only keep the
// connection open, report a filter's results or count tokens.
const chunkSchema = z
    .object({
        error: z.null().optional(),
        choices: z
            .array(
                z.object({
                    delta: z
                        .object({
                            content: optionalText,
                            refusal: optionalText,
                        })
                        .nullish(),
                    finish_reason: optionalText,
                })
            )
            .nullish(),
        usage: z
            .object({ total_tokens: z.int().positive() })
            .optional()
            .catch(undefined),
    })
    .transform(({ choices, usage }) => {
        const { delta, finish_reason: ending } = choices?.[0] ?? {};
        return {
            text: delta?.content ?? "",
            isRefusal: Boolean(delta?.refusal) || ending === "content_filter",
            ending,
            tokens: usage?.total_tokens,
        };
    });

/**
 * The chunks of a streamed answer. It throws on an error or a malformed chunk.
 * The openai client's own reader is not used, because it prints some malformed
 * events to the console whatever its log level, and they can quote the user.
 */
export async function* readChunks({ body }: Response) {
    if (!body) return;
    const events = body
        .pipeThrough(new TextDecoderStream())
        .pipeThrough(new EventSourceParserStream());
    for await (const { data } of events) {
        if (data.startsWith("[DONE]")) return;
        if (data) yield chunkSchema.parse(JSON.parse(data));
    }
}
