import type { Bytes } from "@/domain/archive/bytes";

export const FILE_TYPES = {
    json: { mimeType: "application/json", UTI: "public.json" },
    zip: { mimeType: "application/zip", UTI: "public.zip-archive" },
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
    read(): Promise<Uint8Array>;
};

/** The only way in which a file enters or leaves the app. */
export interface Files {
    /** Opens the share sheet, which never says whether the file was kept. */
    share(file: OutgoingFile): Promise<void>;
    /** Null when the user cancels. */
    pick(): Promise<PickedFile | null>;
    /** Removes the app's own copies of shared and picked files. */
    clear(): Promise<void>;
}
