// The mocks answer as the Swift and Kotlin of Expo's file system, document picker and sharing do.
const CACHE = "file:///app/Library/Caches";
const INBOX = "file:///app/tmp/com.example.moonpond-Inbox";
const CHOSEN_FOLDER = "content://documents/tree/Backups";

/** Every file on the phone, by its address. */
const mockDisk = new Map();
const mockPhone = { os: "ios", isFull: false };
const mockShare = jest.fn();
const mockPick = jest.fn();
const mockPickFolder = jest.fn();

jest.mock("react-native", () => ({ Platform: { OS: mockPhone.os } }));
jest.mock("expo-crypto", () => jest.requireActual("node:crypto"));
jest.mock("expo-sharing", () => ({ shareAsync: mockShare }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: mockPick }));
jest.mock("expo-file-system", () => {
    class Path {
        constructor(...parts) {
            this.uri = parts.map(part => part.uri ?? part).join("/");
            this.name = this.uri.split("/").at(-1);
        }
        get files() {
            return [...mockDisk.keys()].filter(uri =>
                `${uri}/`.startsWith(`${this.uri}/`)
            );
        }
        get exists() {
            return this.files.length > 0;
        }
        delete() {
            if (!this.exists) throw new Error("path does not exist");
            this.files.forEach(uri => mockDisk.delete(uri));
        }
    }
    class File extends Path {
        get size() {
            return mockDisk.get(this.uri).length;
        }
        create() {
            if (this.uri.startsWith("content:"))
                throw new Error("File.create does not work with SAF uris");
            mockDisk.set(this.uri, new Uint8Array());
        }
        write(bytes) {
            if (mockPhone.isFull) throw new Error("No space left on device");
            mockDisk.set(this.uri, bytes);
        }
        open() {
            let at = 0;
            const bytes = mockDisk.get(this.uri);
            return {
                readBytes: count => bytes.slice(at, (at += count)),
                close() {},
            };
        }
    }
    class Directory extends Path {
        static pickDirectoryAsync = async () =>
            new Directory(await mockPickFolder());
        get parentDirectory() {
            return new Directory(...this.uri.split("/").slice(0, -1));
        }
        list() {
            const names = this.files.map(
                uri => uri.slice(this.uri.length).split("/")[1]
            );
            return [...new Set(names)].map(name => new Directory(this, name));
        }
        createFile(name) {
            const file = new File(this, name);
            mockDisk.set(file.uri, new Uint8Array());
            return file;
        }
    }
    const Paths = {
        cache: new Directory("file:///app/Library/Caches"),
        document: new Directory("file:///app/Documents"),
    };
    return { Directory, File, FileMode: { ReadOnly: "r" }, Paths };
});

const bytes = Uint8Array.of(1, 2, 3);
const anExport = { name: "export.json", type: "json", bytes };
const aBackup = { name: "backup.moonpond", type: "moonpond", bytes };
const filesOnDisk = () => [...mockDisk.keys()];

function filesOn(os) {
    mockPhone.os = os;
    jest.resetModules();
    return jest.requireActual("./deviceFiles").deviceFiles;
}

beforeEach(() => {
    jest.useFakeTimers();
    jest.resetAllMocks();
    mockDisk.clear();
    mockPhone.isFull = false;
    mockPickFolder.mockResolvedValue(CHOSEN_FOLDER);
});

test("a readable export stays while its sheet is open, and for ten minutes after", async () => {
    const files = filesOn("android");
    await files.share(aBackup);
    mockShare.mockImplementation(async () =>
        jest.advanceTimersByTime(3_600_000)
    );
    await files.share(anExport);

    jest.advanceTimersByTime(599_000);
    expect(filesOnDisk()).toHaveLength(2);
    jest.advanceTimersByTime(1000);
    expect(filesOnDisk()).toEqual([expect.stringContaining(aBackup.name)]);
});

test("an export whose sheet never opened is removed at once", async () => {
    mockShare.mockRejectedValue(
        new Error("Another share request is being processed now.")
    );
    await expect(filesOn("android").share(anExport)).rejects.toThrow(
        "Another share"
    );
    expect(filesOnDisk()).toEqual([]);
});

test.each(["ios", "android"])(
    "on %s a picked file is read whole and leaves no copy",
    async os => {
        const contents = Buffer.alloc(4_000_003, "diary");
        mockPick.mockImplementation(async ({ copyToCacheDirectory = true }) => {
            if (os === "ios") mockDisk.set(`${INBOX}/diary.csv`, contents);
            if (copyToCacheDirectory)
                mockDisk.set(`${CACHE}/DocumentPicker/1.csv`, contents);
            return {
                canceled: false,
                assets: [{ name: "diary.csv", uri: filesOnDisk().at(-1) }],
            };
        });
        const file = await filesOn(os).pick();

        expect(Buffer.from(await file.read(3)).toString()).toBe("dia");
        expect(contents.equals(await file.read())).toBe(true);
        file.discard();
        expect(filesOnDisk()).toEqual([]);
    }
);

test("clearing also finds what was left in tmp on iOS, and touches nothing else", async () => {
    const others = [`${CACHE}/font.ttf`, "file:///app/tmp/download"];
    const ours = [
        `${CACHE}/exports/1/a.zip`,
        `${CACHE}/DocumentPicker/1.csv`,
        `${CACHE}/Print/1.pdf`,
        `${INBOX}/diary.csv`,
    ];
    for (const uri of [...others, ...ours]) mockDisk.set(uri, bytes);

    await filesOn("ios").clear();
    expect(filesOnDisk()).toEqual(others);
});

test("only Android offers a folder, and saving there leaves nothing in the cache", async () => {
    expect(filesOn("ios").pickFolder).toBeUndefined();

    const folder = await filesOn("android").pickFolder();
    await folder.save(anExport);
    expect([...mockDisk]).toEqual([[`${CHOSEN_FOLDER}/export.json`, bytes]]);
});

test("backing out of the folder picker is not a failure", async () => {
    const files = filesOn("android");
    mockPickFolder.mockRejectedValue({ code: "ERR_PICKER_CANCELLED" });
    expect(await files.pickFolder()).toBeNull();

    mockPickFolder.mockRejectedValue(new Error("No Activity found"));
    await expect(files.pickFolder()).rejects.toThrow("No Activity");
});

test("a full folder is not left with part of a backup", async () => {
    const folder = await filesOn("android").pickFolder();
    mockPhone.isFull = true;

    await expect(folder.save(aBackup)).rejects.toThrow("No space");
    expect(filesOnDisk()).toEqual([]);
});
