import { getTableName, type Table } from "drizzle-orm";
import { appState } from "./schema/internal";

/**
 * What a read depends on: a table, or one `stateValue`. Those values share a
 * table but have nothing to do with each other, so each is followed by itself.
 */
export type Source = Table | { stateKey: string };

const STATE_TABLE = getTableName(appState);
const nameOfState = (key: unknown) => `${STATE_TABLE}/${key}`;

/** What a write to this table is reported as. A `stateValue` is written with its key as the first parameter. */
export function namesOfWrite(table: string, [first]: readonly unknown[]) {
    return table === STATE_TABLE ? [table, nameOfState(first)] : [table];
}

/** Takes the names that `onChange` reports. */
export function touchesAny(
    written: ReadonlySet<string>,
    sources: readonly Source[]
): boolean {
    return sources.some(source =>
        written.has(
            "stateKey" in source
                ? nameOfState(source.stateKey)
                : getTableName(source)
        )
    );
}
