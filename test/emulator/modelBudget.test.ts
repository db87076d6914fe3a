import { deleteApp, initializeApp } from "firebase-admin/app";
import { getFirestore } from "firebase-admin/firestore";
import * as logger from "firebase-functions/logger";
import { randomUUID } from "node:crypto";
import { PROJECT_ID } from "@/dev/emulators/addresses";
import { sumOf } from "@/domain/lists/sumOf";
import { reasonInDetails } from "@/domain/relay/errorDetails";
import { aReplyRequest } from "@/test/builders/relayRequest";
import {
    sendAnswer,
    sendDelta,
    startLocalServer,
} from "@/test/fakes/localServer";
import { atOnce, localRelay, outcomeOf, times } from "./localRelay";

jest.mock("firebase-functions/logger");

// No other test uses this day, so its free total can be filled and cleared.
const DATE = "2026-06-01";
const NOW = new Date(`${DATE}T09:00Z`);
const A_TWENTIETH = 24_000_000 / 20;
const app = initializeApp({ projectId: PROJECT_ID });
const shards = getFirestore().collection(`freeUsage/${DATE}/shards`);
let server, relay, auth, bill;

const aFreeUser = () => ({ uid: randomUUID(), token: {} });
const aSubscriber = (purchaseHash = randomUUID()) => ({
    uid: randomUUID(),
    token: { proUntil: NOW.getTime() + 1, purchaseHash },
});
const openRelay = (settings?, now = NOW) =>
    (relay = localRelay(now, { MODEL_BASE_URL: server.url, ...settings }));
const call = (name, data, as = auth) => relay[name].run({ data, auth: as });
const insight = (as?) => call("journalInsight", { text: "Hello" }, as);
const start = conversationId =>
    call("createConversation", { conversationId, localDate: DATE });
const counterOf = owner => getFirestore().doc(`usage/${owner}_${DATE}`);
const tokensOf = async owner => (await counterOf(owner).get()).get("tokens");
const freeTotal = async () =>
    sumOf((await shards.get()).docs, shard => shard.get("tokens"));

/** The dearest tokenizer there can be: a token for each byte, and the longest answer. */
const atWorst = ({ messages, max_tokens }) =>
    sumOf(messages, ({ content }) => Buffer.byteLength(content) + 8) +
    max_tokens;

/** A vendor that adds each call to the bill, and reports what it charged. */
const charging =
    (price, text = "I hear you.") =>
    (response, body) => {
        bill += price(body);
        return sendAnswer(response, text, price(body));
    };

beforeEach(async () => {
    server = await startLocalServer(charging(() => 700));
    await getFirestore().recursiveDelete(shards);
    openRelay();
    auth = aFreeUser();
    bill = 0;
});
afterEach(() => server.close());
afterAll(() => deleteApp(app));

describe("an account's calls", () => {
    it("stop at exactly 400 for a free user, for all three kinds", async () => {
        await counterOf(auth.uid).set({ modelCalls: 397 });
        expect(await atOnce(8, () => insight())).toEqual([
            ...times(5, "ceiling"),
            ...times(3, "ok"),
        ]);

        const request = aReplyRequest("Hi", await start("a"));
        const condense = call("condenseMemory", {
            memory: "",
            messages: request.messages,
        });
        expect(await outcomeOf(condense)).toBe("ceiling");
        expect(await outcomeOf(call("coachReply", request))).toBe("ceiling");
        expect(server.requests).toHaveLength(3);
    });

    it.each([{ modelCalls: 1499 }, { tokens: 9_990_000 }])(
        "are shared by every account that restored one purchase: %j",
        async used => {
            const purchase = randomUUID();
            await counterOf(purchase).set(used);
            server.answerWith(charging(() => 9000));

            expect(await outcomeOf(insight(aSubscriber(purchase)))).toBe("ok");
            expect(await outcomeOf(insight(aSubscriber(purchase)))).toBe(
                "ceiling"
            );
        }
    );
});

describe("a free account's tokens", () => {
    const longest = (letter, count) =>
        times(count, {
            role: "assistant",
            text: letter.repeat(4000 / letter.length),
        });
    const condense = messages =>
        call("condenseMemory", { memory: "", messages });

    it.each([
        ["Latin letters", "x"],
        ["Chinese", "龘"],
        ["emoji", "🫠"],
        ["control characters, which JSON makes six times as long", "\u0001"],
    ])(
        "stay within a twentieth of 24 million, with calls at once in %s",
        async (_, letter) => {
            server.answerWith(charging(atWorst));
            for (const count of [60, 15, 4, 1])
                await atOnce(6, () => condense(longest(letter, count)));

            expect(await outcomeOf(condense(longest(letter, 1)))).toBe(
                "ceiling"
            );
            expect(bill).toBeLessThanOrEqual(A_TWENTIETH);
            expect(bill).toBeGreaterThan(0.97 * A_TWENTIETH);
            expect([await tokensOf(auth.uid), await freeTotal()]).toEqual([
                bill,
                bill,
            ]);
        }
    );

    it("are counted at their worst when an answer is cut before its count", async () => {
        server.answerWith(async response => {
            await sendDelta(response, { content: "That " });
            response.end();
        });
        expect(await outcomeOf(insight())).toBe("unavailable");
        expect(await tokensOf(auth.uid)).toBe(atWorst(server.requests[0].body));
    });

    it("are not used up by the vendor's outage", async () => {
        server.answerWith(response => response.writeHead(503).end());
        expect(await outcomeOf(insight())).toBe("unavailable");
        expect([await tokensOf(auth.uid), await freeTotal()]).toEqual([0, 0]);
    });
});

describe("ten full conversations with a full memory fit", () => {
    const prose = length =>
        "I keep replaying tomorrow's meeting in my head, and it leaves me tired. "
            .repeat(25)
            .slice(0, length);
    const [message, reply, memory] = [160, 360, 1500].map(prose);

    const inEnglish = ({ messages }, answer) =>
        sumOf(
            [...messages, { content: answer }],
            ({ content }) => Math.ceil(content.length / 4) + 4
        );

    async function talkToTheEnd(conversationId) {
        const { ticket } = await start(conversationId);
        const messages = [];
        while (messages.length < 60) {
            messages.push({ role: "user", text: message });
            const { text } = await call(
                "coachReply",
                aReplyRequest("", {
                    conversationId,
                    ticket,
                    memory,
                    messages: messages.slice(-20),
                })
            );
            messages.push({ role: "assistant", text });
        }
        await call("condenseMemory", { memory, messages });
    }

    it.each([
        ["by the vendor's count", inEnglish],
        ["by the estimate, when the vendor gives no count", () => undefined],
    ])("%s", async (_, count) => {
        server.answerWith((response, body) => {
            const answer = body.messages.length === 2 ? memory : reply;
            return sendAnswer(response, answer, count(body, answer));
        });
        await talkToTheEnd("first");

        // The next eight would cost what the first did.
        const first = (await counterOf(auth.uid).get()).data();
        await counterOf(auth.uid).update({
            modelCalls: 9 * first.modelCalls,
            tokens: 9 * first.tokens,
        });
        await talkToTheEnd("tenth");

        expect(await tokensOf(auth.uid)).toBe(10 * first.tokens);
        expect(await atOnce(5, () => insight())).toEqual(times(5, "ok"));
    });
});

describe("the ceiling on all free accounts together", () => {
    it("holds when many new accounts call at once", async () => {
        openRelay({ FREE_TOKENS_PER_DAY: "40000" });
        server.answerWith(charging(atWorst));

        await atOnce(30, () => insight(aFreeUser()));
        while (
            (await outcomeOf(insight(aFreeUser()))) === "ok" &&
            bill <= 40_000
        );

        const price = atWorst(server.requests[0].body);
        expect(bill).toBe(Math.floor(40_000 / price) * price);
        expect(await freeTotal()).toBe(bill);
    });

    it("refuses as `ceiling`, which release 1.0 knows, and ends with the UTC day", async () => {
        await shards.doc("0").set({ tokens: 500_000_000 });

        const error = await insight().catch(thrown => thrown);
        expect(error.details.reason).toBe("ceiling");
        expect(reasonInDetails(error)).toBe("sharedCeiling");
        expect((await counterOf(auth.uid).get()).exists).toBe(false);

        openRelay({}, new Date("2026-06-02T00:00Z"));
        expect(await outcomeOf(insight())).toBe("ok");
    });

    it("uses up none of the free conversations, so it never leads to the Paywall", async () => {
        await shards.doc("0").set({ tokens: 499_999_000 });

        for (let tries = 0; tries < 11; tries++)
            expect(await outcomeOf(start(`try-${tries}`))).toBe("ceiling");
        expect((await counterOf(auth.uid).get()).exists).toBe(false);
    });

    it("neither stops nor counts Pro", async () => {
        await shards.doc("0").set({ tokens: 600_000_000 });
        expect(await outcomeOf(insight(aSubscriber()))).toBe("ok");
        expect(await freeTotal()).toBe(600_000_000);
    });

    it("is spread over many documents, which hold only a number and expire", async () => {
        expect(await atOnce(20, () => insight(aFreeUser()))).toEqual(
            times(20, "ok")
        );

        const { docs } = await shards.get();
        expect(docs.length).toBeGreaterThan(10);
        expect(await freeTotal()).toBe(20 * 700);
        for (const shard of docs) {
            const { expiresAt, ...rest } = shard.data();
            expect(rest).toEqual({ tokens: expect.any(Number) });
            expect(expiresAt.toDate()).toEqual(new Date("2026-06-04T00:00Z"));
        }
    });

    it.each(["5,000,000", "", "-1"])(
        "allows nothing, and says why, when it is set to %j",
        async FREE_TOKENS_PER_DAY => {
            logger.error.mockClear();
            openRelay({ FREE_TOKENS_PER_DAY });
            expect(await outcomeOf(insight())).toBe("ceiling");
            expect(logger.error).toHaveBeenCalledWith(expect.any(String), {
                missing: ["FREE_TOKENS_PER_DAY"],
            });
        }
    );
});
