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
