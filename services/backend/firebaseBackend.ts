import { type FirebaseOptions, initializeApp } from "firebase/app";
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { getFunctions, httpsCallable } from "firebase/functions";
import type { Secrets } from "@/services/secrets/secrets";
import type { Backend } from "./backend";
import { sessionStorage } from "./sessionStorage";

export function firebaseBackend(
    options: FirebaseOptions,
    secrets: Secrets
): Backend {
    const app = initializeApp(options);
    const persistence = getReactNativePersistence(sessionStorage(secrets));
    return {
        auth: initializeAuth(app, { persistence }),
        callable: name => httpsCallable(getFunctions(app), name),
    };
}
