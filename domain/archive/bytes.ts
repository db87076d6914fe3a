import { sumOf } from "@/domain/lists/sumOf";

export type Bytes = Uint8Array<ArrayBuffer>;

export function toUtf8(text: string): Bytes {
    return new TextEncoder().encode(text);
}

export function joinBytes(parts: readonly Uint8Array[]): Bytes {
    const whole = new Uint8Array(sumOf(parts, part => part.length));
    let offset = 0;
    for (const part of parts) {
        whole.set(part, offset);
        offset += part.length;
    }
    return whole;
}

/** Bytes that are read a stretch at a time, since all of them may not fit in memory. */
export type ByteSource = {
    length: number;
    read(start: number, end: number): Promise<Uint8Array>;
};

export function sourceOf(bytes: Uint8Array): ByteSource {
    return {
        length: bytes.length,
        read: async (start, end) => bytes.subarray(start, end),
    };
}

/** Takes a file's contents piece by piece. Each write must end before the next. */
export type ByteSink = {
    write(bytes: Uint8Array): Promise<void>;
    /** Gives the finished file. */
    close(): Promise<Bytes>;
};

/** A sink whose file is exactly what was written to it. */
export function createPlainSink(): ByteSink {
    const parts: Uint8Array[] = [];
    return {
        write: async bytes => void parts.push(bytes),
        close: async () => joinBytes(parts.splice(0)),
    };
}
