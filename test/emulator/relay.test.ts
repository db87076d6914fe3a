// The app's own client, through the Auth and Functions emulators.
import { firebaseRelay } from "@/services/relay/firebaseRelay";
import { aReplyRequest } from "@/test/builders/relayRequest";
import { closeInstalls, newInstall } from "./install";

afterAll(closeInstalls);

const start = (relay, conversationId, localDate = "2027-01-21") =>
    relay.createConversation({ conversationId, localDate });

async function startTen(relay, localDate?) {
    for (let n = 0; n < 10; n++) await start(relay, `c${n}`, localDate);
}

it("streams a reply in pieces that add up to the whole", async () => {
    const relay = firebaseRelay(newInstall());
    const { ticket } = await start(relay, "a");
    const pieces = [];

    const reply = await relay.coachReply(
        aReplyRequest("I can't sleep", { ticket }),
        piece => pieces.push(piece.text)
    );

    expect(reply.text).toContain("Lying awake");
    expect(pieces.length).toBeGreaterThan(5);
    expect(pieces.join("")).toBe(reply.text);
});

it("refuses the eleventh conversation until Pro is bought, and again when the claim ends", async () => {
    const install = newInstall();
    const relay = firebaseRelay(install);
    await startTen(relay);
    await expect(start(relay, "x")).rejects.toMatchObject({ reason: "limit" });

    await install.buyPro();
    expect(await start(relay, "x")).toHaveProperty("ticket");

    install.clock.set("2027-01-25T12:00");
    await startTen(relay, "2027-01-25");
    await expect(start(relay, "y", "2027-01-25")).rejects.toMatchObject({
        reason: "limit",
    });
});

it("refuses a call without a token", async () => {
    const call = newInstall().backend.callable("journalInsight");
    await expect(call({ text: "Hello" })).rejects.toMatchObject({
        code: "functions/unauthenticated",
    });
});
