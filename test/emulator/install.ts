import { deleteApp, getApps } from "firebase/app";
import { inMemoryPersistence } from "firebase/auth";
import { randomUUID } from "node:crypto";
import { emulatorBackend } from "@/dev/emulators/emulatorBackend";
import { MS_PER_DAY } from "@/domain/dates/localDate";
import { firebaseAccount } from "@/services/account/firebaseAccount";
import { fakeClock } from "@/test/fakes/fakeClock";
import { fakeReceipt } from "@/test/fakes/fakeReceipt";
import { fakeSecrets } from "@/test/fakes/fakeSecrets";

/** One phone's Firebase client, not yet signed in. The server follows its clock. */
export function newInstall(now = "2027-01-21T21:04") {
    const clock = fakeClock(now);
    const secrets = fakeSecrets();
    const backend = emulatorBackend(clock, inMemoryPersistence, randomUUID());
    const account = firebaseAccount(backend, secrets);

    function buyPro(purchaseId: string = randomUUID()) {
        const expiry = new Date(clock.now().getTime() + 30 * MS_PER_DAY);
        return account.verifyPurchase(
            fakeReceipt(purchaseId, expiry.toISOString())
        );
    }

    return { clock, secrets, backend, account, buyPro };
}

export const closeInstalls = () => Promise.all(getApps().map(deleteApp));
