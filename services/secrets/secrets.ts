/** Small values in the phone's keychain. Names use letters, digits and `.-_`. */
export interface Secrets {
    get(name: string): Promise<string | null>;
    set(name: string, value: string): Promise<void>;
    remove(name: string): Promise<void>;
}

/**
 * The secrets under one keychain service, or under the app's default one. On
 * Android each service has its own Keystore key, and its values are lost together.
 */
export type Keychain = (service?: string) => Secrets;
