import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

type SeenRequest = {
    url?: string;
    authorization?: string;
    body: unknown;
};
type Respond = (response: ServerResponse, body: unknown) => unknown;

/** An HTTP server on loopback that records JSON requests and answers as told. */
export async function startLocalServer(first: Respond = res => res.end()) {
    let respond = first;
    const requests: SeenRequest[] = [];
    const server = createServer(async (request, response) => {
        const body = await json(request).catch(() => null);
        requests.push({
            url: request.url,
            authorization: request.headers.authorization,
            body,
        });
        await respond(response, body);
    });
    await new Promise<void>(ready => server.listen(0, "127.0.0.1", ready));
    const { port } = server.address() as AddressInfo;
    return {
        port,
        url: `http://127.0.0.1:${port}`,
        requests,
        answerWith: (next: Respond) => void (respond = next),
        close() {
            server.closeAllConnections();
            return new Promise(closed => server.close(closed));
        },
    };
}

/** Writes one server-sent event, and waits until it has left. */
export const sendEvent = (response: ServerResponse, data: unknown) =>
    new Promise(sent =>
        response.write(`data: ${JSON.stringify(data)}\n\n`, sent)
    );

/** One piece of a streamed answer in the OpenAI chat protocol. */
export const sendDelta = (
    response: ServerResponse,
    delta: { content?: string; refusal?: string },
    ending: string | null = null
) => sendEvent(response, { choices: [{ delta, finish_reason: ending }] });

/** The last piece of an answer, then the count of its tokens if there is one. */
export async function sendAnswer(
    response: ServerResponse,
    content: string,
    tokens?: number
) {
    await sendDelta(response, { content }, "stop");
    if (tokens !== undefined)
        await sendEvent(response, {
            choices: [],
            usage: { total_tokens: tokens },
        });
    response.end("data: [DONE]\n\n");
}
