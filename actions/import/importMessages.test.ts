import { testContext } from "@/test/builders/context";
import { aConversation, numberedLines } from "@/test/builders/conversation";
import { exportJson, importInto, recordsIn } from "@/test/builders/importing";
import { storeRecords } from "@/test/builders/records";
import { undoImport } from "./undoImport";

// Over a megabyte, of all that could be mistaken for the end of a page.
const AWKWARD = '\\"],[{"},\n静かな夜 🐸 \\'.repeat(120);
const { conversations, messages } = aConversation(
    numberedLines(300).map(line => line + AWKWARD)
);

async function phoneWith(Message) {
    const phone = await testContext();
    const Conversation = [
        { ...conversations[0], messageCount: Message.length },
    ];
    await storeRecords(phone.db, { Conversation, Message });
    return phone;
}

let file, everything;
beforeAll(async () => {
    const phone = await phoneWith(messages);
    file = await exportJson(phone);
    everything = await recordsIn(phone);
});

const reversed = object => Object.fromEntries(Object.entries(object).reverse());

test.each([
    ["as it was written", text => text],
    [
        "on one line, with its keys reversed",
        text => JSON.stringify(reversed(JSON.parse(text))),
    ],
    [
        "indented, with a byte-order mark and CRLF",
        text =>
            `\uFEFF${JSON.stringify(JSON.parse(text), null, "\t").replaceAll("\n", "\r\n")}`,
    ],
])("a file of many pages arrives whole %s", async (_, rewrite) => {
    const phone = await testContext();
    await importInto(phone, rewrite(file));
    expect(await recordsIn(phone)).toEqual(everything);
});

test("only missing and unsent messages are written, and undo takes back just those", async () => {
    const [first, ...rest] = messages.filter((_, index) => index % 3 === 0);
    const phone = await phoneWith([{ ...first, status: "failed" }, ...rest]);
    const before = await recordsIn(phone);

    const receipt = await importInto(phone, file);
    expect(receipt.summary.added.Message).toBe(200);
    expect(await recordsIn(phone)).toEqual(everything);

    await undoImport(phone, receipt);
    expect(await recordsIn(phone)).toEqual(before);
});

test("a repeated message is skipped, on its own page or a later one", async () => {
    const json = JSON.parse(file);
    const repeat = { ...json.Message[0], text: "Again" };
    json.Message.splice(1, 0, repeat);
    json.Message.push(repeat);
    const phone = await testContext();
    const { summary } = await importInto(phone, JSON.stringify(json));

    expect(summary.skipped).toMatchObject([
        { record: 2, reason: "repeated" },
        { record: 302, reason: "repeated" },
    ]);
    expect(await recordsIn(phone)).toEqual(everything);
});

test.each([
    ["cut short among its messages", text => text.slice(0, text.length / 2)],
    [
        "broken inside a message",
        text => text.replace('"position":200', '"position":2 00'),
    ],
])("a file that is %s is refused", async (_, damage) => {
    await expect(importInto(await testContext(), damage(file))).rejects.toThrow(
        "damaged or incomplete"
    );
});
