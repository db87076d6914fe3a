import type { Secrets } from "@/services/secrets/secrets";

export function fakeSecrets(): Secrets & { values: Map<string, string> } {
    const values = new Map<string, string>();
    return {
        values,
        get: async name => values.get(name) ?? null,
        async set(name, value) {
            if (!/^[\w.-]+$/.test(name))
                throw new Error(`Secure store refuses the name ${name}`);
            values.set(name, value);
        },
        remove: async name => void values.delete(name),
    };
}
