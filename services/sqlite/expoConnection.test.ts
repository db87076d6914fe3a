import { toConnection } from "./expoConnection";

// Delete all data closes the database, and then erasing its file closes it again.
test("a connection that is closed twice asks expo-sqlite only once", async () => {
    const closeAsync = jest.fn(async () => {});
    const connection = toConnection({ closeAsync });
    await connection.close();
    await connection.close();
    expect(closeAsync).toHaveBeenCalledTimes(1);
});
