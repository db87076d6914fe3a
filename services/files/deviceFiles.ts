import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { MS_PER_MINUTE } from "@/domain/dates/localDate";
import { FILE_TYPES, type Files, type Folder } from "./files";

const SHARED_FOLDER = "exports";
/** Where expo-document-picker puts its copy in the cache. */
const PICKED_FOLDER = "DocumentPicker";
/** Where expo-print leaves each PDF in the cache. */
const PRINTED_FOLDER = "Print";

/** The app that an export went to may still be reading it after the sheet has closed. */
const EXPORT_KEPT_MS = 10 * MS_PER_MINUTE;

/** Android copies each read through the Java heap, which a whole backup could fill. */
const BYTES_PER_READ = 4_000_000;

function remove(path: File | Directory) {
    if (path.exists) path.delete();
}

function removeIfPossible(path: File | Directory) {
    try {
        remove(path);
    } catch {
        // The next launch tries again.
    }
}

export function removePrintedFiles() {
    removeIfPossible(new Directory(Paths.cache, PRINTED_FOLDER));
}

async function readStart(file: File, length: number) {
    const bytes = new Uint8Array(length);
    const handle = file.open(FileMode.ReadOnly);
    try {
        for (let at = 0; at < length; at += BYTES_PER_READ)
            bytes.set(
                handle.readBytes(Math.min(BYTES_PER_READ, length - at)),
                at
            );
    } finally {
        handle.close();
    }
    return bytes;
}

/** iOS copies each picked file to `tmp/<bundle id>-Inbox`, and leaves it there. */
function listInboxes() {
    if (Platform.OS !== "ios") return [];
    const tmp = new Directory(Paths.document.parentDirectory, "tmp");
    return tmp.exists
        ? tmp.list().filter(each => each.name.endsWith("-Inbox"))
        : [];
}

async function pickFolder(): Promise<Folder | null> {
    const folder = await Directory.pickDirectoryAsync().catch(error => {
        if (error?.code === "ERR_PICKER_CANCELLED") return null;
        throw error;
    });
    if (!folder) return null;
    return {
        async save({ name, type, bytes }) {
            // Android numbers the new file if the folder has one of this name.
            const file = folder.createFile(name, FILE_TYPES[type].mimeType);
            try {
                file.write(bytes);
            } catch (error) {
                // A half-written file could be mistaken for a whole backup.
                removeIfPossible(file);
                throw error;
            }
        },
    };
}

export const deviceFiles: Files = {
    async share({ name, type, bytes }) {
        // Each has its own folder, so that a later export overwrites none.
        const folder = new Directory(Paths.cache, SHARED_FOLDER, randomUUID());
        try {
            const file = new File(folder, name);
            file.create({ intermediates: true });
            file.write(bytes);
            await shareAsync(file.uri, FILE_TYPES[type]);
        } catch (error) {
            removeIfPossible(folder);
            throw error;
        }
        // A backup is encrypted, so it can stay until the next launch, in case its
        // upload is slow.
        if (type !== "moonpond")
            setTimeout(() => removeIfPossible(folder), EXPORT_KEPT_MS);
    },
    // The share sheet of iOS always has "Save to Files".
    pickFolder: Platform.OS === "android" ? pickFolder : undefined,
    // There is no filter by type, since phones know none for a backup.
    async pick() {
        const { assets } = await getDocumentAsync({
            // iOS has made a copy already, and the picker would not say where.
            copyToCacheDirectory: Platform.OS !== "ios",
        });
        const [asset] = assets ?? [];
        if (!asset) return null;
        const copy = new File(asset.uri);
        const { size } = copy;
        return {
            name: asset.name,
            size,
            read: (length = size) => readStart(copy, length),
            discard: () => removeIfPossible(copy),
        };
    },
    async clear() {
        for (const name of [SHARED_FOLDER, PICKED_FOLDER, PRINTED_FOLDER])
            remove(new Directory(Paths.cache, name));
        listInboxes().forEach(remove);
    },
};
