import {
    APIError,
    APIException,
    type AppStoreServerAPIClient,
    Environment,
    type LastTransactionsItem,
    SignedDataVerifier,
    Status,
    VerificationException,
    VerificationStatus,
} from "@apple/app-store-server-library";
import { bestOf, NOT_OURS, type Store, type Verdict } from "./store";

type AppStoreOptions = {
    productIds: string[];
    bundleId: string;
    appId: number;
    rootCertificates: Buffer[];
    /** Whether to ask Apple if a certificate has been revoked. */
    onlineChecks: boolean;
    apiFor(environment: Environment): AppStoreServerAPIClient;
};

// App Review buys in the sandbox against the live server. The library's other
// environments skip the signature check, so they must never be listed here.
const ENVIRONMENTS = [Environment.PRODUCTION, Environment.SANDBOX];

const UNKNOWN_TRANSACTION: unknown[] = [
    APIError.INVALID_TRANSACTION_ID,
    APIError.TRANSACTION_ID_NOT_FOUND,
    APIError.ORIGINAL_TRANSACTION_ID_NOT_FOUND,
    APIError.ACCOUNT_NOT_FOUND,
];

/**
 * The library gives these only for a receipt that Apple really signed. Its
 * other statuses do not tell a forgery from a wrong or expired certificate.
 */
const SIGNED_FOR_ELSEWHERE = [
    VerificationStatus.INVALID_APP_IDENTIFIER,
    VerificationStatus.INVALID_ENVIRONMENT,
];

/**
 * Null if Apple definitely does not know the purchase as ours. Any other error is
 * thrown again.
 */
function nullIfRefused(error: unknown): null {
    const isRefusal =
        error instanceof VerificationException
            ? SIGNED_FOR_ELSEWHERE.includes(error.status)
            : error instanceof APIException &&
              UNKNOWN_TRANSACTION.includes(error.apiError);
    if (isRefusal) return null;
    throw error;
}

export function appStore(options: AppStoreOptions): Store {
    const environments = ENVIRONMENTS.map(environment => ({
        api: options.apiFor(environment),
        verifier: new SignedDataVerifier(
            options.rootCertificates,
            options.onlineChecks,
            environment,
            options.bundleId,
            options.appId
        ),
    }));

    async function judge(
        verifier: SignedDataVerifier,
        item: LastTransactionsItem,
        now: Date
    ): Promise<Verdict> {
        const {
            status,
            signedTransactionInfo = "",
            signedRenewalInfo = "",
        } = item;
        const {
            productId = "",
            originalTransactionId,
            expiresDate,
            revocationDate,
        } = await verifier.verifyAndDecodeTransaction(signedTransactionInfo);
        const grace =
            status === Status.BILLING_GRACE_PERIOD
                ? await verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo)
                : null;
        const end =
            revocationDate ?? grace?.gracePeriodExpiresDate ?? expiresDate;
        if (
            !options.productIds.includes(productId) ||
            !originalTransactionId ||
            !end
        )
            return NOT_OURS;

        const expiresAt = new Date(end);
        const isLive = (status === Status.ACTIVE || grace) && !revocationDate;
        return isLive && expiresAt > now
            ? { isPro: true, expiresAt, purchaseId: originalTransactionId }
            : { isPro: false, expiresAt };
    }

    return async (token, now) => {
        for (const { api, verifier } of environments) {
            const sent = await verifier
                .verifyAndDecodeTransaction(token)
                .catch(nullIfRefused);
            if (!sent?.transactionId) continue;

            // A receipt saved before a refund still verifies, so it only names
            // the purchase. Its present state has to come from Apple.
            const statuses = await api
                .getAllSubscriptionStatuses(sent.transactionId)
                .catch(nullIfRefused);
            const items = (statuses?.data ?? []).flatMap(
                group => group.lastTransactions ?? []
            );
            return bestOf(
                await Promise.all(items.map(item => judge(verifier, item, now)))
            );
        }
        return NOT_OURS;
    };
}
