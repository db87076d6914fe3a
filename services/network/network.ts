export interface Network {
    /** False only when the phone is sure that it has no connection. */
    isOnline(): Promise<boolean>;
    onChange(listener: () => void): () => void;
}
