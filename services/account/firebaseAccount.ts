import { type AuthError, signInAnonymously } from "firebase/auth";
import { entitlementSchema } from "@/domain/pro/entitlement";
import type { Backend } from "@/services/backend/backend";
import type { Secrets } from "@/services/secrets/secrets";
import type { Account } from "./account";

const DELETION_DUE = "account.deletionDue";

/** Callers that overlap share one run: two sign-ins would make two accounts. */
function shared<Result>(job: () => Promise<Result>) {
    let running: Promise<Result> | null = null;
    return () => (running ??= job().finally(() => (running = null)));
}

export function firebaseAccount(backend: Backend, secrets: Secrets): Account {
    /**
     * Throws the error again unless the account no longer exists. Firebase then
     * signs out by itself, except for this one error code.
     */
    async function unlessAccountIsGone(error: AuthError) {
        if (error.code === "auth/invalid-refresh-token")
            await backend.auth.signOut();
        if (backend.auth.currentUser) throw error;
    }

    const deleteIfDue = shared(async () => {
        await backend.auth.authStateReady();
        if (!(await secrets.get(DELETION_DUE))) return;
        await backend.auth.currentUser?.delete().catch(unlessAccountIsGone);
        await secrets.remove(DELETION_DUE);
    });

    const signedInUser = shared(async () => {
        await deleteIfDue();
        // A call goes out without a token if refreshing it fails, so fail here.
        await backend.auth.currentUser?.getIdToken().catch(unlessAccountIsGone);
        return (await signInAnonymously(backend.auth)).user;
    });

    return {
        signIn: async () => (await signedInUser()).uid,
        async verifyPurchase(receipt) {
            const user = await signedInUser();
            const { data } = await backend.callable("verifyPurchase")(receipt);
            await user.getIdToken(true);
            return entitlementSchema.parse(data);
        },
        async delete() {
            await secrets.set(DELETION_DUE, "yes");
            deleteIfDue().catch(() => {});
        },
    };
}
