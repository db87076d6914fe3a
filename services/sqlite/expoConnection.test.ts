import { toConnection } from "./expoConnection";

// Delete all data closes the database, and then erasing its file closes it again.
test("a connection that is closed twice asks expo-sqlite only once", async () => {
    const closeAsync = jest.fn(async () => {});
    const connection = toConnection({ closeAsync });
    await connection.close();
    await connection.close();
    expect(closeAsync).toHaveBeenCalledTimes(1);
});

function databaseWith(statement) {
    const closeAsync = jest.fn(async () => {});
    const prepareAsync = async () => statement;
    return {
        closeAsync,
        connection: toConnection({ prepareAsync, closeAsync }),
    };
}

test("rows do not wait for their statement to be finalized, but closing does", async () => {
    let finishFinalizing;
    const { connection, closeAsync } = databaseWith({
        executeForRawResultAsync: async () => ({
            getAllAsync: async () => [[1]],
        }),
        finalizeAsync: () =>
            new Promise(resolve => (finishFinalizing = resolve)),
    });
    expect(await connection.query("select 1")).toEqual([[1]]);

    const closed = connection.close();
    await new Promise(setImmediate);
    expect(closeAsync).not.toHaveBeenCalled();
    finishFinalizing();
    await closed;
    expect(closeAsync).toHaveBeenCalledTimes(1);
});

test("a statement that fails is finalized before its error is passed on", async () => {
    const finalizeAsync = jest.fn(async () => {});
    const { connection } = databaseWith({
        executeForRawResultAsync: () =>
            Promise.reject(new Error("database or disk is full")),
        finalizeAsync,
    });
    await expect(connection.query("insert")).rejects.toThrow("disk is full");
    expect(finalizeAsync).toHaveBeenCalledTimes(1);
});
