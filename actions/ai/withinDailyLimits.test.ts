import dayjs from "dayjs";
import { fetchJournalInsight } from "@/actions/journal/fetchJournalInsight";
import { saveJournalEntry } from "@/actions/journal/saveJournalEntry";
import { RelayError } from "@/domain/relay/RelayError";
import { coachContext, say } from "@/test/builders/coach";
import { makePro } from "@/test/builders/pro";

let context;
beforeEach(async () => void (context = await coachContext()));

async function askForInsight() {
    const form = { type: "gratitude", title: "", body: "The driver waited." };
    await saveJournalEntry(context, { id: "a", form });
    return fetchJournalInsight(context, "a", () => {});
}

async function subscribe() {
    await context.purchases.purchase("monthly");
    await makePro(context);
}

describe.each([
    ["coachReply", () => say(context, "a", "Hello")],
    ["journalInsight", askForInsight],
])("%s", (name, ask) => {
    const CEILINGS = ["ceiling", "sharedCeiling"];

    it.each(CEILINGS)(
        "tells a free user when %s ends, in local time",
        async reason => {
            context.relay[name].mockRejectedValue(new RelayError(reason));
            const time = dayjs("2027-01-22T00:00Z").format("h:mm\u00A0a");

            await expect(ask()).rejects.toMatchObject({
                reason,
                message: expect.stringContaining(`It resets at ${time}`),
            });
            expect(context.relay[name]).toHaveBeenCalledTimes(1);
        }
    );

    it.each(CEILINGS)(
        "gets a subscriber past %s by renewing the server's record",
        async reason => {
            await subscribe();
            context.relay[name].mockRejectedValueOnce(new RelayError(reason));

            await ask();
            expect(context.relay[name]).toHaveBeenCalledTimes(2);
            expect(context.account.verified).toHaveLength(1);
        }
    );

    it.each([
        ["sharedCeiling", "unconfirmed"],
        ["ceiling", "ceiling"],
    ])("reports a subscriber's second %s as %s", async (refusal, reason) => {
        await subscribe();
        context.relay[name].mockRejectedValue(new RelayError(refusal));

        await expect(ask()).rejects.toMatchObject({ reason });
        expect(context.relay[name]).toHaveBeenCalledTimes(2);
    });
});
