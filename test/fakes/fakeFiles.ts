import type { Files, OutgoingFile } from "@/services/files/files";

/** Keeps what was shared, and offers the latest of it to the picker. */
export function fakeFiles(): Files & { shared: OutgoingFile[] } {
    const shared: OutgoingFile[] = [];
    return {
        shared,
        share: async file => void shared.push(file),
        async pick() {
            const file = shared.at(-1);
            if (!file) return null;
            const { name, bytes } = file;
            return {
                name,
                size: bytes.length,
                read: async () => bytes,
                discard() {},
            };
        },
        clear: async () => void shared.splice(0),
    };
}
