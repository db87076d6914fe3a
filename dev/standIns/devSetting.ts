import { installName } from "@/dev/openSample";

export type DevSetting<Value> = {
    get(): Value;
    set(value: Value): void;
    subscribe(listener: () => void): () => void;
};

/** A stand-in's answer, kept in the browser so that the panel and the tests can set it. */
export function devSetting<Value>(
    name: string,
    initial: Value
): DevSetting<Value> {
    const key = `moonpond:${installName}:${name}`;
    return {
        get() {
            const stored = localStorage.getItem(key);
            return stored === null ? initial : (JSON.parse(stored) as Value);
        },
        set(value) {
            localStorage.setItem(key, JSON.stringify(value));
            dispatchEvent(new StorageEvent("storage", { key }));
        },
        subscribe(listener) {
            const onStorage = (event: StorageEvent) =>
                event.key === key && listener();
            addEventListener("storage", onStorage);
            return () => removeEventListener("storage", onStorage);
        },
    };
}
