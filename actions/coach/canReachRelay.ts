import { withinTime } from "@/domain/relay/timeLimits";
import type { Services } from "@/services/services";

const SLOW_SIGN_IN_MS = 8000;

/** False without a connection, and while signing in is slow or refused. */
export async function canReachRelay({
    network,
    account,
}: Pick<Services, "network" | "account">): Promise<boolean> {
    if (!(await network.isOnline())) return false;
    return withinTime(SLOW_SIGN_IN_MS, account.signIn()).then(
        () => true,
        () => false
    );
}
