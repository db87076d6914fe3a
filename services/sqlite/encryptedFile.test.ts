import { fakeSecrets } from "@/test/fakes/fakeSecrets";
import { createEncryptedFile } from "./encryptedFile";

let mockPhone;

jest.mock("expo-crypto", () => ({
    getRandomBytesAsync: async length => new Uint8Array(length).fill(10),
}));
jest.mock("expo-file-system", () => ({
    File: function (_folder, name) {
        this.exists = mockPhone.files.has(name);
        this.delete = () => mockPhone.files.delete(name);
    },
}));
jest.mock("expo-sqlite", () => ({
    async openDatabaseAsync(name) {
        mockPhone.files.add(name);
        let isOpen = true;
        return {
            execAsync: async sql => mockPhone.calls.push(sql),
            async closeAsync() {
                if (!isOpen) throw new Error("Access to closed resource");
                isOpen = false;
                mockPhone.calls.push("close");
            },
            prepareAsync: async () => ({
                executeForRawResultAsync: async () => ({
                    getAllAsync: async () => mockPhone.cipherVersion,
                }),
                finalizeAsync: async () => {},
            }),
        };
    },
}));

beforeEach(() => {
    mockPhone = { files: new Set(), calls: [], cipherVersion: [["4.7.0"]] };
});

test("the first statement gives SQLCipher the key that secure store keeps", async () => {
    const secrets = fakeSecrets();
    await createEncryptedFile(secrets).open();
    expect([...secrets.values.values()]).toEqual(["0a".repeat(32)]);
    expect(mockPhone.calls).toEqual([`PRAGMA key = "x'${"0a".repeat(32)}'"`]);
});

test("a file whose key is missing is neither given a new one nor touched", async () => {
    const secrets = fakeSecrets();
    mockPhone.files.add("moonpond.db");
    await expect(createEncryptedFile(secrets).open()).rejects.toThrow("no key");
    expect([secrets.values.size, mockPhone.files.size]).toEqual([0, 1]);
});

test("a build without SQLCipher refuses to write in the clear", async () => {
    mockPhone.cipherVersion = [];
    await expect(createEncryptedFile(fakeSecrets()).open()).rejects.toThrow(
        "SQLCipher"
    );
    expect(mockPhone.calls.at(-1)).toBe("close");
});

test.each([
    ["left open", () => {}],
    ["closed", connection => connection.close()],
])(
    "opening again leaves one connection when the first was %s",
    async (_, use) => {
        const file = createEncryptedFile(fakeSecrets());
        await use(await file.open());
        await file.open();
        const key = expect.stringContaining("PRAGMA key");
        expect(mockPhone.calls).toEqual([key, "close", key]);
    }
);

test("erasing removes the side files and the key", async () => {
    const secrets = fakeSecrets();
    const file = createEncryptedFile(secrets);
    await file.open();
    mockPhone.files.add("moonpond.db-wal").add("moonpond.db-journal");
    await file.erase();
    expect([secrets.values.size, mockPhone.files.size]).toEqual([0, 0]);
});
