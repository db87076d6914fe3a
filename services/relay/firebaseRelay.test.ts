import { deleteApp, initializeApp } from "firebase/app";
import {
    connectFunctionsEmulator,
    getFunctions,
    httpsCallable,
} from "firebase/functions";
import { sendEvent, startLocalServer } from "@/test/fakes/localServer";
import { firebaseRelay } from "./firebaseRelay";

const piece = text => ({ text, needsHelp: false });
let server, app, connection;

beforeEach(async () => {
    server = await startLocalServer();
    app = initializeApp({ projectId: "demo-moonpond" });
    const functions = getFunctions(app);
    connectFunctionsEmulator(functions, "127.0.0.1", server.port);
    connection = {
        backend: { callable: name => httpsCallable(functions, name) },
        account: { signIn: async () => "uid" },
    };
});
afterEach(() => Promise.all([server.close(), deleteApp(app)]));

const afterOneWord = then => async response => {
    await sendEvent(response, { message: piece("That ") });
    await then(response);
};
const finishWith = event => async response => {
    await sendEvent(response, event);
    response.end();
};
const exhausted = details => ({
    error: { status: "RESOURCE_EXHAUSTED", message: "No", details },
});

test("hands on each piece, then gives the whole reply", async () => {
    server.answerWith(afterOneWord(finishWith({ result: piece("That 🐸") })));
    const onPiece = jest.fn();

    const reply = await firebaseRelay(connection).coachReply({}, onPiece);

    expect(onPiece.mock.calls).toEqual([[piece("That ")]]);
    expect(reply).toEqual(piece("That 🐸"));
});

test.each([
    ["a 503 page", "unavailable", r => r.writeHead(503).end("<h1>Down</h1>")],
    ["a proxy's 429", "unavailable", r => r.writeHead(429).end()],
    ["someone else's quota error", "unavailable", finishWith(exhausted())],
    ["a stream that just ends", "unavailable", afterOneWord(r => r.end())],
    ["a reset connection", "unavailable", afterOneWord(r => r.destroy())],
    ["a result of the wrong shape", "unavailable", finishWith({ result: 4 })],
    ["our own limit", "limit", finishWith(exhausted({ reason: "limit" }))],
    [
        "a refusal in mid-stream",
        "refused",
        afterOneWord(finishWith(exhausted({ reason: "refused" }))),
    ],
])("%s fails as %s", async (_, reason, respond) => {
    server.answerWith(respond);
    await expect(
        firebaseRelay(connection).coachReply({}, () => {})
    ).rejects.toMatchObject({ reason });
});

test.each([
    ["before the first word", () => {}],
    ["in the middle", afterOneWord(() => {})],
])("gives up on silence %s", async (_, respond) => {
    server.answerWith(respond);
    await expect(
        firebaseRelay(connection, 150).coachReply({}, () => {})
    ).rejects.toMatchObject({ reason: "timeout" });
});

test("a refused sign-in is offline, and one that hangs times out", async () => {
    const refused = firebaseRelay({
        ...connection,
        account: { signIn: () => Promise.reject(new Error()) },
    });
    const hanging = firebaseRelay(
        { ...connection, account: { signIn: () => new Promise(() => {}) } },
        20
    );

    await expect(refused.journalInsight({})).rejects.toMatchObject({
        reason: "offline",
    });
    await expect(hanging.journalInsight({})).rejects.toMatchObject({
        reason: "timeout",
    });
    expect(server.requests).toEqual([]);
});

test("cancelling ends the calls under way, and not later ones", async () => {
    const relay = firebaseRelay(connection);
    server.answerWith(afterOneWord(() => {}));
    await expect(relay.coachReply({}, relay.cancelAll)).rejects.toMatchObject({
        reason: "cancelled",
    });

    server.answerWith(finishWith({ result: { summary: "Notes" } }));
    expect(await relay.condenseMemory({})).toEqual({ summary: "Notes" });
});
