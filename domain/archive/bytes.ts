export type Bytes = Uint8Array<ArrayBuffer>;

export function toUtf8(text: string): Bytes {
    return new TextEncoder().encode(text);
}

export function joinBytes(parts: readonly Uint8Array[]): Bytes {
    const whole = new Uint8Array(
        parts.reduce((size, part) => size + part.length, 0)
    );
    let offset = 0;
    for (const part of parts) {
        whole.set(part, offset);
        offset += part.length;
    }
    return whole;
}
