import type { Sealer } from "@/domain/archive/backupEnvelope";

export interface Cipher extends Sealer {
    /** Fit for making keys. */
    randomBytes(count: number): Promise<Uint8Array>;
}
