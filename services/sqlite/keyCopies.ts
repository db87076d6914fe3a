import type { Keychain } from "@/services/secrets/secrets";

/** One place in the keychain that may hold the database's key. */
export type KeyCopy = {
    read(): Promise<string | null>;
    /** Stores the key unless it is there already. Rejects unless it reads back. */
    keep(key: string): Promise<void>;
    /** Rejects unless the key is gone. */
    remove(): Promise<void>;
};

const KEY_NAME = "database-key";
const PROBE = "probe";

function keyCopy(
    keychain: Keychain,
    service: string | undefined,
    probeService: string
): KeyCopy {
    const secrets = keychain(service);
    const probes = keychain(probeService);

    /**
     * On Android, reading a value that the Keystore fails to decrypt deletes
     * it, so one bad spell could take every copy in turn. A value that we can
     * afford to lose therefore goes first. It has a service of its own, since
     * a write during such a spell can replace the service's Keystore key.
     */
    async function requireWorkingKeychain() {
        if ((await probes.get(PROBE).catch(() => null)) === PROBE) return;
        await probes.set(PROBE, PROBE);
        if ((await probes.get(PROBE)) !== PROBE)
            throw new Error("The keychain is losing what it is given");
    }

    return {
        async read() {
            await requireWorkingKeychain();
            return secrets.get(KEY_NAME);
        },
        async keep(key) {
            await requireWorkingKeychain();
            if ((await secrets.get(KEY_NAME).catch(() => null)) === key) return;
            await secrets.set(KEY_NAME, key);
            if ((await secrets.get(KEY_NAME)) !== key)
                throw new Error("The keychain did not keep the key");
        },
        async remove() {
            await secrets.remove(KEY_NAME);
            // On iOS a deletion that fails is not reported.
            if ((await secrets.get(KEY_NAME)) !== null)
                throw new Error("The keychain did not delete the key");
        },
    };
}

/** The database's key is kept twice, under services that hold nothing else. */
export function createKeyCopies(keychain: Keychain) {
    const current = [
        keyCopy(keychain, "moonpond.key.first", "moonpond.probe.first"),
        keyCopy(keychain, "moonpond.key.second", "moonpond.probe.second"),
    ];
    /** Release 1.0 kept its only copy among the app's other secrets. */
    const fromFirstRelease = keyCopy(keychain, undefined, "moonpond.probe.old");
    const all = [...current, fromFirstRelease];

    return {
        /** In the order in which to try them. */
        all,

        /**
         * Puts the key wherever it is lacking, and says whether either copy
         * now holds it. The copy that the key came from is left alone, since
         * it may be the last one and even a read could destroy it.
         */
        async repair(key: string, source?: KeyCopy): Promise<boolean> {
            let kept = 0;
            for (const copy of current) {
                try {
                    if (copy !== source) await copy.keep(key);
                    kept += 1;
                } catch {
                    // The next launch tries again.
                }
            }
            if (kept === current.length)
                await fromFirstRelease.remove().catch(() => {});
            return kept > 0;
        },

        /** A copy that cannot be removed does not spare the others. */
        async erase(): Promise<void> {
            const removals = all.map(copy => copy.remove());
            await Promise.allSettled(removals);
            await Promise.all(removals);
        },
    };
}
