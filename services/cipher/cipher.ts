import type { Sealer } from "@/domain/backup/backupEnvelope";

export interface Cipher extends Sealer {
    /** Fit for making keys. */
    randomBytes(count: number): Promise<Uint8Array>;
}
