/** Small values in the phone's keychain. Names use letters, digits and `.-_`. */
export interface Secrets {
    get(name: string): Promise<string | null>;
    set(name: string, value: string): Promise<void>;
    remove(name: string): Promise<void>;
}
