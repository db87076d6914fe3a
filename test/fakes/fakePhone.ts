// expo-secure-store, expo-file-system and expo-sqlite, answering as their native sources do.

type Options = { keychainService?: string };

/**
 * - `killed`: the app dies, so this call and all later ones do nothing.
 * - `throws`: this one call fails.
 * - `locked`: this keychain call and all later ones fail.
 * - `garbles`: Android's Keystore fails to decrypt in this one call.
 * - `outage`: the same, in this call and all later ones.
 */
export type Fault = "killed" | "throws" | "locked" | "garbles" | "outage";

const DATABASE = "moonpond.db";
const DEFAULT_SERVICE = "key_v1";

export class FakePhone {
    /** By service and name. `sealedBy` is the Keystore key that encrypted the value. */
    secrets = new Map<string, { value: string; sealedBy: symbol }>();
    /** Android has one key for each service. */
    keystore = new Map<string, symbol>();
    /** A database is told by the key that fits it, which is empty until it is written to. */
    files = new Map<string, Uint8Array | string>();
    hasSqlCipher = true;
    connections = 0;
    calls: string[] = [];
    fault: { kind: Fault; at: number } | null = null;

    constructor(readonly platform: "android" | "ios") {}

    /** The names under which the keychain could still give this value. */
    placesOf(wanted: unknown): string[] {
        return [...this.secrets]
            .filter(
                ([place, { value, sealedBy }]) =>
                    value === wanted &&
                    sealedBy === this.keystore.get(place.split("/")[0]!)
            )
            .map(([place]) => place)
            .sort();
    }

    /** Notes a native call, and gives the fault that strikes it. */
    private step(call: string): Fault | null {
        const index = this.calls.push(call) - 1;
        if (!this.fault || index < this.fault.at) return null;
        const { kind, at } = this.fault;
        if (kind === "killed") throw new Error("The app is dead");
        return index === at || kind === "locked" || kind === "outage"
            ? kind
            : null;
    }

    private diskStep(call: string) {
        if (this.step(call) === "throws") throw new Error("disk I/O error");
    }

    private keychainStep(verb: string, name: string, options?: Options) {
        const service = options?.keychainService ?? DEFAULT_SERVICE;
        const place = `${service}/${name}`;
        const fault = this.step(`${verb} ${place}`);
        return {
            service,
            place,
            fails: fault === "throws" || fault === "locked",
            isGarbled: fault === "garbles" || fault === "outage",
        };
    }

    secureStore = {
        getItemAsync: async (name: string, options?: Options) => {
            const { service, place, fails, isGarbled } = this.keychainStep(
                "get",
                name,
                options
            );
            const stored = this.secrets.get(place);
            // Android asks the Keystore only about a value that is there.
            if (fails && (stored || this.platform === "ios"))
                throw new Error("Could not decrypt the value");
            if (!stored) return null;
            if (!isGarbled && stored.sealedBy === this.keystore.get(service))
                return stored.value;
            this.secrets.delete(place);
            return null;
        },
        setItemAsync: async (
            name: string,
            value: string,
            options?: Options
        ) => {
            const { service, place, fails, isGarbled } = this.keychainStep(
                "set",
                name,
                options
            );
            if (fails) throw new Error("Could not encrypt the value");
            // A Keystore that cannot find the service's key makes another.
            const sealedBy =
                (!isGarbled && this.keystore.get(service)) || Symbol();
            this.keystore.set(service, sealedBy);
            this.secrets.set(place, { value, sealedBy });
        },
        deleteItemAsync: async (name: string, options?: Options) => {
            const { place, fails } = this.keychainStep("delete", name, options);
            if (!fails) this.secrets.delete(place);
            // iOS ignores the status of a deletion.
            else if (this.platform === "android")
                throw new Error("Could not delete the item from SecureStore");
        },
    };

    file(name: string) {
        const { files } = this;
        return {
            name,
            get exists() {
                return files.has(name);
            },
            bytes: async () => {
                this.diskStep(`read ${name}`);
                return files.get(name);
            },
            write: (bytes: Uint8Array) => {
                this.diskStep(`truncate ${name}`);
                files.set(name, new Uint8Array());
                this.diskStep(`write ${name}`);
                files.set(name, bytes);
            },
            moveSync: (to: { name: string }, { overwrite = false } = {}) => {
                if (files.has(to.name) && !overwrite)
                    throw new Error("Destination already exists");
                this.diskStep(`remove ${to.name}`);
                files.delete(to.name);
                this.diskStep(`move ${name}`);
                files.set(to.name, files.get(name)!);
                files.delete(name);
            },
            delete: () => {
                this.diskStep(`remove ${name}`);
                files.delete(name);
            },
        };
    }

    openDatabase() {
        this.diskStep("open");
        if (!this.files.has(DATABASE)) this.files.set(DATABASE, "");
        this.connections += 1;
        let key = "";
        let isOpen = true;

        const run = async (sql: string) => {
            const given = /^PRAGMA key = "x'([\da-f]{64})'"$/.exec(sql)?.[1];
            if (given) key = given;
            else if (sql === "PRAGMA cipher_version")
                return this.hasSqlCipher ? [["4.7.0 community"]] : [];
            else {
                this.diskStep(sql);
                if ((this.files.get(DATABASE) || key) !== key) {
                    // Android appends the number as a character.
                    const code = this.platform === "ios" ? "26" : "\u001a";
                    throw new Error(
                        `Error code ${code}: file is not a database`
                    );
                }
                if (!sql.startsWith("SELECT")) this.files.set(DATABASE, key);
            }
            return [];
        };

        return {
            execAsync: run,
            async prepareAsync(sql: string) {
                const rows = await run(sql);
                return {
                    executeForRawResultAsync: async () => ({
                        getAllAsync: async () => rows,
                    }),
                    finalizeAsync: async () => {},
                };
            },
            closeAsync: async () => {
                if (!isOpen) throw new Error("Access to closed resource");
                isOpen = false;
                this.connections -= 1;
            },
        };
    }
}
