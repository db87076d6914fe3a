import { findMemory, putMemory } from "@/database/repositories/coachMemory";
import { notesOf } from "@/domain/entities/coachMemory";
import { additionsIn } from "@/domain/import/remarks";
import { RELAY_CALLS } from "@/domain/relay/contract";
import { RelayError } from "@/domain/relay/RelayError";
import { coachContext, say } from "@/test/builders/coach";
import { exportJson, importInto } from "@/test/builders/importing";
import { clearMemory } from "./forget";

const NEW_NOTE =
    "You have just moved to a new phone, and to a flat by the river.";
/** Thirty lines, which fill a memory. */
const OLD_NOTES = Array.from({ length: 30 }, (_, n) =>
    `Note ${n}`.padEnd(49, ".")
);

async function restoreAfterOneChat(
    oldNotes,
    updatedAt = "2027-01-10T09:00:00.000Z"
) {
    const [old, phone] = [await coachContext(), await coachContext()];
    await putMemory(old.db, { summary: oldNotes.join("\n"), updatedAt });
    await putMemory(phone.db, {
        summary: NEW_NOTE,
        updatedAt: "2027-01-15T09:00:00.000Z",
    });
    const file = await exportJson(old);
    return { phone, file, ...(await importInto(phone, file)) };
}

test.each([
    ["2027-01-10T09:00:00.000Z", `${NEW_NOTE}\nYou have a dog.`],
    ["2027-01-20T09:00:00.000Z", `You have a dog.\n${NEW_NOTE}`],
])(
    "a memory of %s is added to this phone's, once, and the import says so",
    async (updatedAt, joined) => {
        const { phone, file, summary } = await restoreAfterOneChat(
            ["You have a dog."],
            updatedAt
        );

        expect((await findMemory(phone.db)).summary).toBe(joined);
        expect(additionsIn(summary)).toEqual(["the coach's notes"]);
        expect(summary).toMatchObject({ alreadyPresent: 0, updated: 0 });
        expect((await importInto(phone, file)).summary.changesAnything).toBe(
            false
        );
    }
);

describe("notes that do not fit", () => {
    test("are kept, also in the next export", async () => {
        const { phone } = await restoreAfterOneChat(OLD_NOTES);
        const next = await coachContext();
        await importInto(next, await exportJson(phone));

        expect(notesOf(await findMemory(next.db))).toEqual([
            NEW_NOTE,
            ...OLD_NOTES,
        ]);
    });

    test("are condensed before the next reply", async () => {
        const { phone } = await restoreAfterOneChat(OLD_NOTES);
        await say(phone, "a", "Hello");

        const [request] = phone.relay.condenseMemory.mock.lastCall;
        const sent = JSON.stringify(
            RELAY_CALLS.condenseMemory.request.parse(request)
        );
        for (const note of [NEW_NOTE, ...OLD_NOTES])
            expect(sent).toContain(note);
        expect(phone.relay.coachReply.mock.lastCall[0].memory).toBe(
            "Likes long walks."
        );
        expect(notesOf(await findMemory(phone.db))).toEqual([
            "Likes long walks.",
        ]);
    });

    test.each([
        ["fails", () => Promise.reject(new RelayError("refused"))],
        ["keeps nothing", async () => ({ summary: "" })],
    ])("stay if the model %s", async (_, answer) => {
        const { phone } = await restoreAfterOneChat(OLD_NOTES);
        phone.relay.condenseMemory.mockImplementation(answer);
        await say(phone, "a", "Hello");

        expect(notesOf(await findMemory(phone.db))).toEqual([
            NEW_NOTE,
            ...OLD_NOTES,
        ]);
    });

    test("do not come back after a Clear while they are condensed", async () => {
        const { phone } = await restoreAfterOneChat(OLD_NOTES);
        phone.relay.condenseMemory.mockImplementation(async () => {
            await clearMemory(phone);
            return { summary: "Late notes." };
        });
        await say(phone, "a", "Hello");

        expect(await findMemory(phone.db)).toBeNull();
    });
});
