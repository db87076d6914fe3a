import * as logger from "firebase-functions/logger";
import {
    sendDelta,
    sendEvent,
    startLocalServer,
} from "@/test/fakes/localServer";
import { createOpenAiModel } from "./openAiModel";

jest.mock("firebase-functions/logger", () => ({ warn: jest.fn() }));

const SECRET = "I never told anyone about the marmalade";
const prompt = [{ role: "user", content: SECRET }];
let server;

beforeEach(async () => {
    server = await startLocalServer();
    logger.warn.mockClear();
});
afterEach(() => server.close());

async function ask({ silenceMs, signal, onPiece, ...settings } = {}) {
    const model = createOpenAiModel(
        {
            baseUrl: `${server.url}/v1`,
            name: "small-model",
            apiKey: "the-key",
            tokenField: "max_tokens",
            ...settings,
        },
        silenceMs
    );
    const pieces = [];
    for await (const piece of model.answer(prompt, signal)) {
        pieces.push(piece);
        onPiece?.();
    }
    return pieces;
}

const failWith = status => response => {
    response.writeHead(status, { "content-type": "application/json" });
    response.end(JSON.stringify({ error: { message: `Bad: ${SECRET}` } }));
};

const afterOneWord = then => async response => {
    await sendDelta(response, { content: "That " });
    await then(response);
};

test("yields each piece as it comes, and sends only what the settings name", async () => {
    let onPiece;
    const firstPieceSeen = new Promise(seen => (onPiece = seen));
    server.answerWith(
        afterOneWord(async response => {
            await firstPieceSeen;
            await sendEvent(response, { choices: [] });
            await sendDelta(response, { content: "sounds hard." }, "stop");
            response.end("data: [DONE]\n\n");
        })
    );

    expect(await ask({ onPiece, tokenField: "max_completion_tokens" })).toEqual(
        ["That ", "sounds hard."]
    );
    expect(server.requests).toEqual([
        {
            url: "/v1/chat/completions",
            authorization: "Bearer the-key",
            body: {
                model: "small-model",
                messages: prompt,
                stream: true,
                max_completion_tokens: 1000,
            },
        },
    ]);
});

test.each([
    ["a 503", "unavailable", failWith(503)],
    ["a 429", "unavailable", failWith(429)],
    ["a 400 that quotes the prompt", "unavailable", failWith(400)],
    ["a stream that just ends", "unavailable", afterOneWord(r => r.end())],
    ["a reset connection", "unavailable", afterOneWord(r => r.destroy())],
    [
        "an error in the stream",
        "unavailable",
        afterOneWord(r => sendEvent(r, { error: { message: SECRET } })),
    ],
    [
        "an event that is not JSON",
        "unavailable",
        afterOneWord(r => r.end(`data: ${SECRET}\n\n`)),
    ],
    [
        "an answer cut off at the token limit",
        "unavailable",
        afterOneWord(r => sendDelta(r, {}, "length")),
    ],
    ["a refusal", "refused", r => sendDelta(r, { refusal: SECRET })],
    [
        "a content filter",
        "refused",
        afterOneWord(r => sendDelta(r, {}, "content_filter")),
    ],
])("%s fails as %s, once, and quotes nothing", async (_, reason, respond) => {
    const consoleError = jest.spyOn(console, "error");
    server.answerWith(respond);

    const error = await ask().catch(thrown => thrown);

    expect(error.reason).toBe(reason);
    expect(server.requests).toHaveLength(1);
    expect(consoleError).not.toHaveBeenCalled();
    expect(error.stack + JSON.stringify(logger.warn.mock.calls)).not.toContain(
        "marmalade"
    );
});

test("logs the status of a failure", async () => {
    server.answerWith(failWith(401));
    await expect(ask()).rejects.toThrow();
    expect(logger.warn.mock.calls).toEqual([
        ["The model did not answer", { reason: "unavailable", status: 401 }],
    ]);
});

test.each([
    ["before the first word", () => {}],
    ["in the middle", afterOneWord(() => {})],
])("gives up on silence %s", async (_, respond) => {
    server.answerWith(respond);
    await expect(ask({ silenceMs: 150 })).rejects.toMatchObject({
        reason: "timeout",
    });
});

test("stops when the caller hangs up", async () => {
    const caller = new AbortController();
    server.answerWith(afterOneWord(() => {}));
    await expect(
        ask({ signal: caller.signal, onPiece: () => caller.abort() })
    ).rejects.toMatchObject({ reason: "cancelled" });
});
