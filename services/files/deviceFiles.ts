import { randomUUID } from "expo-crypto";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { FILE_TYPES, type Files } from "./files";

const SHARED_FOLDER = "exports";
/** Where expo-document-picker puts its copy. */
const PICKED_FOLDER = "DocumentPicker";

export const deviceFiles: Files = {
    // The receiving app may read the file long after the sheet closes. So it
    // stays until the next launch, in a folder that no later export overwrites.
    async share({ name, type, bytes }) {
        const file = new File(Paths.cache, SHARED_FOLDER, randomUUID(), name);
        file.create({ intermediates: true });
        file.write(bytes);
        await shareAsync(file.uri, FILE_TYPES[type]);
    },
    // No filter by type, since phones know none for a backup.
    async pick() {
        const { assets } = await getDocumentAsync();
        const [asset] = assets ?? [];
        if (!asset) return null;
        const copy = new File(asset.uri);
        return { name: asset.name, size: copy.size, read: () => copy.bytes() };
    },
    async clear() {
        for (const name of [SHARED_FOLDER, PICKED_FOLDER]) {
            const folder = new Directory(Paths.cache, name);
            if (folder.exists) folder.delete();
        }
    },
};
