import { latestWins } from "./latestWins";

test("fast typing ends with the last value stored, and skips those between", async () => {
    const written = [];
    const keep = latestWins(async text => {
        await new Promise(resolve => setTimeout(resolve, 1));
        written.push(text);
    });
    keep("a");
    await Promise.resolve();
    keep("ab");
    expect(await keep("abc")).toBe(true);
    expect(written).toEqual(["a", "abc"]);
});

test("a failed write is reported and does not block the next", async () => {
    const keep = latestWins(jest.fn().mockRejectedValueOnce(new Error("full")));
    expect(await keep("a")).toBe(false);
    expect(await keep("b")).toBe(true);
});
