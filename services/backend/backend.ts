import type { Auth } from "firebase/auth";
import type { HttpsCallable } from "firebase/functions";

/** The one Firebase app, which the account and the relay share. It starts on first use, so that launch does not wait for it. */
export interface Backend {
    readonly auth: Auth;
    /** Sends the ID token of whoever is signed in, so sign in first. */
    callable<Request, Result, Piece = unknown>(
        name: string
    ): HttpsCallable<Request, Result, Piece>;
}
