import * as logger from "firebase-functions/logger";
import {
    sendAnswer,
    sendDelta,
    sendEvent,
    startLocalServer,
} from "@/test/fakes/localServer";
import { createOpenAiModel } from "./openAiModel";

jest.mock("firebase-functions/logger", () => ({ warn: jest.fn() }));

const SECRET = "I never told anyone about the marmalade";
const prompt = [{ role: "user", content: SECRET }];
const onCost = jest.fn();
let server;

beforeEach(async () => {
    server = await startLocalServer();
    jest.clearAllMocks();
});
afterEach(() => server.close());

async function ask({
    silenceMs = 25_000,
    totalMs = 60_000,
    signal,
    onPiece,
    ...settings
} = {}) {
    const model = createOpenAiModel(
        {
            baseUrl: `${server.url}/v1`,
            name: "small-model",
            apiKey: "the-key",
            tokenField: "max_tokens",
            ...settings,
        },
        { silenceMs, totalMs }
    );
    const pieces = [];
    for await (const piece of model.answer(prompt, { signal, onCost })) {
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
                stream_options: { include_usage: true },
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
        "a named event that is not JSON",
        "unavailable",
        afterOneWord(r => r.end(`event: thread.message\ndata: ${SECRET}\n\n`)),
    ],
    [
        "a chunk of the wrong shape",
        "unavailable",
        afterOneWord(r => sendEvent(r, { choices: SECRET })),
    ],
    [
        "an answer cut off at the token limit",
        "unavailable",
        afterOneWord(r => sendDelta(r, {}, "length").then(() => r.end())),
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

test.each([
    {},
    { choices: null },
    { choices: [] },
    { choices: [{}], usage: null },
])("passes over the chunk %j", async chunk => {
    server.answerWith(
        afterOneWord(async response => {
            await sendEvent(response, chunk);
            await sendAnswer(response, "helps.");
        })
    );
    expect(await ask()).toEqual(["That ", "helps."]);
});

describe("an answer that never ends", () => {
    /** Resolves when the relay has hung up on the model's server. */
    const repeatForever = (content, everyMs) =>
        new Promise(hungUp =>
            server.answerWith(response => {
                const timer = setInterval(
                    () => sendDelta(response, { content }),
                    everyMs
                );
                response.on("close", () => hungUp(clearInterval(timer)));
            })
        );

    it("is stopped at 4,000 characters", async () => {
        const hungUp = repeatForever("x".repeat(500), 1);
        const onPiece = jest.fn();
        await expect(ask({ onPiece })).rejects.toMatchObject({
            reason: "unavailable",
        });
        expect(onPiece).toHaveBeenCalledTimes(8);
        await hungUp;
    });

    it("is stopped at the total time, though it is never silent", async () => {
        const hungUp = repeatForever("x", 20);
        await expect(ask({ totalMs: 1000 })).rejects.toMatchObject({
            reason: "timeout",
        });
        await hungUp;
    });
});

describe("the cost of a call", () => {
    const usage = { total_tokens: 7 };

    it.each([
        ["the server's own count", r => sendAnswer(r, "Yes.", 321), 321],
        ["an estimate if it gives none", r => sendAnswer(r, "Yes."), 30],
        ["an estimate if it says 0", r => sendAnswer(r, "Yes.", 0), 30],
        [
            "not a count from before the ending",
            r => sendEvent(r, { usage }).then(() => sendAnswer(r, "Yes.")),
            30,
        ],
        ["nothing in an outage", failWith(503), 0],
        ["nothing if the connection fails", r => r.destroy(), 0],
    ])("is %s", async (_, respond, tokens) => {
        server.answerWith(respond);
        await ask().catch(() => {});
        expect(onCost.mock.calls).toEqual([[tokens]]);
    });

    it.each([
        ["a filter's 400", failWith(400)],
        ["a stream that just ends", afterOneWord(r => r.end())],
        ["a refusal", r => sendDelta(r, { refusal: "No." })],
    ])("is unknown after %s", async (_, respond) => {
        server.answerWith(respond);
        await expect(ask()).rejects.toThrow();
        expect(onCost).not.toHaveBeenCalled();
    });

    it("is unknown if the caller hangs up just before the count", async () => {
        const caller = new AbortController();
        server.answerWith(r => sendDelta(r, { content: "Yes." }, "stop"));
        expect(
            await ask({ signal: caller.signal, onPiece: () => caller.abort() })
        ).toEqual(["Yes."]);
        expect(onCost).not.toHaveBeenCalled();
    });
});
