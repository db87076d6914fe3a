import { aiConsent } from "@/database/repositories/aiConsent";
import {
    deleteJournalEntry,
    findJournalEntry,
} from "@/database/repositories/journalEntries";
import { RelayError } from "@/domain/relay/RelayError";
import { testContext } from "@/test/builders/context";
import { makePro } from "@/test/builders/pro";
import { fakeRelay } from "@/test/fakes/fakeRelay";
import { fetchJournalInsight } from "./fetchJournalInsight";
import { saveJournalEntry } from "./saveJournalEntry";

const form = { type: "gratitude", title: "Bus", body: "The driver waited." };
let context;

const save = (changes = {}) =>
    saveJournalEntry(context, { id: "a", form: { ...form, ...changes } });
const ask = (onNeedsHelp = () => {}) =>
    fetchJournalInsight(context, "a", onNeedsHelp);
const stored = () => findJournalEntry(context.db, "a");
const answerAfter = meanwhile =>
    context.relay.journalInsight.mockImplementationOnce(async () => {
        await meanwhile();
        return { text: "A late answer.", needsHelp: false };
    });

beforeEach(async () => {
    context = { ...(await testContext()), relay: fakeRelay() };
    await aiConsent.write(context.db, {
        agreedAt: context.clock.now().toISOString(),
    });
    await save();
});

it("sends the entry's text and nothing else, and stores the answer", async () => {
    await ask();
    expect(context.relay.journalInsight.mock.calls).toEqual([
        [{ text: "Bus\n\nThe driver waited." }, expect.any(Function)],
    ]);
    expect(await stored()).toMatchObject({
        insight: "You notice small kindnesses.",
        insightAt: context.clock.now().toISOString(),
        insightOutdated: false,
    });
});

it("passes on the model's call for help even if the answer then breaks off", async () => {
    const onNeedsHelp = jest.fn();
    context.relay.journalInsight.mockImplementationOnce(async (_, onPiece) => {
        onPiece({ text: "That", needsHelp: false });
        onPiece({ text: "", needsHelp: true });
        throw new RelayError("refused");
    });
    await expect(ask(onNeedsHelp)).rejects.toThrow("couldn't answer");
    expect(onNeedsHelp).toHaveBeenCalledTimes(1);
});

it("sends nothing without consent", async () => {
    await aiConsent.clear(context.db);
    await expect(ask()).rejects.toThrow("agree");
    expect(context.relay.journalInsight).not.toHaveBeenCalled();
});

it("gives one free insight per entry, which a failed try does not use", async () => {
    context.relay.journalInsight.mockRejectedValueOnce(
        new RelayError("timeout")
    );
    await expect(ask()).rejects.toThrow("That took too long.");
    await ask();
    await save({ body: "Something else entirely." });
    await expect(ask()).rejects.toThrow("has had its free insight");
});

it("marks the insight when the text changes, until Pro asks again", async () => {
    await ask();
    expect((await save({ type: "goal" })).insightOutdated).toBe(false);
    expect((await save({ body: "I missed it." })).insightOutdated).toBe(true);
    await makePro(context);
    await ask();
    expect((await stored()).insightOutdated).toBe(false);
});

it("keeps an edit that was made while the model was thinking", async () => {
    answerAfter(() => save({ body: "I missed it." }));
    await ask();
    expect(await stored()).toMatchObject({
        body: "I missed it.",
        insight: "A late answer.",
        insightOutdated: true,
    });
});

it("does not bring back an entry that was deleted meanwhile", async () => {
    answerAfter(() => deleteJournalEntry(context.db, "a"));
    await ask();
    expect(await stored()).toBeNull();
});
