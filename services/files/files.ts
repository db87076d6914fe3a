import type { Bytes } from "@/domain/archive/bytes";

export const FILE_TYPES = {
    json: { mimeType: "application/json", UTI: "public.json" },
    zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
    pdf: { mimeType: "application/pdf", UTI: "com.adobe.pdf" },
    moonpond: { mimeType: "application/octet-stream", UTI: "public.data" },
} as const;

export type OutgoingFile = {
    name: string;
    type: keyof typeof FILE_TYPES;
    bytes: Bytes;
};

export type PickedFile = {
    name: string;
    /** In bytes. It is known before the file is read. */
    size: number;
    /** The whole file, or only this many of its first bytes. */
    read(length?: number): Promise<Uint8Array>;
};

export type SendFile = (file: OutgoingFile) => Promise<void>;

export type Folder = { save: SendFile };

/** The only way in which a file enters or leaves the app. */
export interface Files {
    /** Opens the share sheet, which never says whether the file was kept. */
    share: SendFile;
    /** Only where the share sheet may have no way to save. Null when the user cancels. */
    pickFolder?(): Promise<Folder | null>;
    /** Null when the user cancels. `discard` removes the app's own copy of the file. */
    pick(): Promise<(PickedFile & { discard(): void }) | null>;
    /** Removes every copy of a shared, printed or picked file that the app still has. */
    clear(): Promise<void>;
}
