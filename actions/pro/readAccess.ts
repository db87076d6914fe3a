import { type Access, accessOf } from "../../domain/entitlement/access";
import type { Clock } from "../../services/clock/clock";
import type { Secrets } from "../../services/secrets/secrets";
import { readCachedEntitlement } from "./entitlementCache";

export type AccessContext = { secrets: Secrets; clock: Clock };

/** What the user may use right now. It asks neither the store nor the database. */
export async function readAccess({
    secrets,
    clock,
}: AccessContext): Promise<Access> {
    return accessOf(await readCachedEntitlement(secrets), clock.now());
}
