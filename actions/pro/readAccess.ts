import { type Access, accessOf } from "@/domain/pro/access";
import type { Services } from "@/services/services";
import { readCachedEntitlement } from "./entitlementCache";

export type AccessContext = Pick<Services, "secrets" | "clock">;

/** What the user may use right now. It asks neither the store nor the database. */
export async function readAccess({
    secrets,
    clock,
}: AccessContext): Promise<Access> {
    return accessOf(await readCachedEntitlement(secrets), clock.now());
}
