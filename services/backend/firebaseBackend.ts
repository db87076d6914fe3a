import { type FirebaseOptions, initializeApp } from "firebase/app";
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { getFunctions, httpsCallable } from "firebase/functions";
import { once } from "@/domain/work/once";
import type { Secrets } from "@/services/secrets/secrets";
import type { Backend } from "./backend";
import { sessionStorage } from "./sessionStorage";

export function firebaseBackend(
    options: FirebaseOptions,
    secrets: Secrets
): Backend {
    const connect = once(() => {
        const app = initializeApp(options);
        const persistence = getReactNativePersistence(sessionStorage(secrets));
        return initializeAuth(app, { persistence });
    });
    return {
        get auth() {
            return connect();
        },
        callable: name => httpsCallable(getFunctions(connect().app), name),
    };
}
