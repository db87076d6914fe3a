import { type FunctionsErrorCode, HttpsError } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { toErrorDetails } from "@/domain/relay/errorDetails";
import { RelayError, type RelayFailure } from "@/domain/relay/RelayError";

const CODES: Partial<Record<RelayFailure, FunctionsErrorCode>> = {
    timeout: "deadline-exceeded",
    refused: "failed-precondition",
    limit: "resource-exhausted",
    ceiling: "resource-exhausted",
    sharedCeiling: "resource-exhausted",
    ticket: "permission-denied",
    wrongDate: "invalid-argument",
    invalid: "invalid-argument",
    cancelled: "cancelled",
};

/** The SDK logs any other kind of error whole, so none may escape a handler. */
export function toHttpsError(error: unknown): HttpsError {
    if (error instanceof RelayError) {
        const { reason, message } = error;
        return new HttpsError(
            CODES[reason] ?? "unavailable",
            message,
            toErrorDetails(reason)
        );
    }
    const { name, code } = error as { name?: unknown; code?: unknown };
    logger.error("The relay failed", { name, code });
    return new HttpsError("internal", "The relay failed.");
}
