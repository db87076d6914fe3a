import { chatRows } from "./chatRows";

const said = (time, fields?) => ({
    id: time,
    role: "user",
    status: "sent",
    createdAt: new Date(`2027-01-${time}`).toISOString(),
    ...fields,
});

test("reminds at the start, every hour of steady talk, and on a new day", () => {
    const times = ["21T21:40", "21T22:10", "21T22:40", "21T23:45", "22T00:05"];
    const rows = chatRows(
        times.map(time => said(time)),
        {}
    );

    expect(
        rows.filter(row => row.kind === "reminder").map(row => row.message.id)
    ).toEqual(["21T21:40", "21T22:40", "21T23:45", "22T00:05"]);
});

test.each([
    [{ m: { problem: null } }, { kind: "awaited" }],
    [{ m: { problem: "Too slow." } }, { kind: "failed", problem: "Too slow." }],
    [{}, { kind: "failed", problem: "No reply came." }],
])("a message left sending with attempts %j is %j", (attempts, row) => {
    const message = said("21T09:00", { id: "m", status: "sending" });
    expect(chatRows([message], attempts).at(-1)).toMatchObject(row);
});

test("a message that goes along with a later one shows no failure meanwhile", () => {
    const messages = ["21T09:00", "21T09:01"].map(time =>
        said(time, { status: "sending" })
    );
    const rows = chatRows(messages, {
        "21T09:00": { problem: "Too slow." },
        "21T09:01": { problem: null },
    });

    expect(rows.map(row => row.kind)).toEqual([
        "reminder",
        "said",
        "said",
        "awaited",
    ]);
});
