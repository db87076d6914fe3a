import { getDocumentAsync } from "expo-document-picker";
import { FILE_TYPES, type Files } from "@/services/files/files";

const downloads: string[] = [];

/** Downloads a file where a phone would open its share sheet or folder picker. */
export const browserFiles: Files = {
    async share({ name, type, bytes }) {
        const link = document.createElement("a");
        // The stand-in printer gives HTML, to be opened and printed.
        link.download = type === "pdf" ? `${name}.html` : name;
        link.href = URL.createObjectURL(
            new Blob([bytes], { type: FILE_TYPES[type].mimeType })
        );
        downloads.push(link.href);
        link.click();
    },
    pickFolder: async () => ({ save: browserFiles.share }),
    async pick() {
        const { assets } = await getDocumentAsync({ base64: false });
        const file = assets?.[0]?.file;
        if (!file) return null;
        return {
            name: file.name,
            size: file.size,
            read: async length =>
                new Uint8Array(await file.slice(0, length).arrayBuffer()),
            discard() {},
        };
    },
    async clear() {
        downloads.splice(0).forEach(url => URL.revokeObjectURL(url));
    },
};
