import { initializeApp } from "firebase/app";
import {
    connectAuthEmulator,
    initializeAuth,
    type Persistence,
} from "firebase/auth";
import { getFunctions, httpsCallableFromURL } from "firebase/functions";
import { once } from "@/domain/work/once";
import type { Backend } from "@/services/backend/backend";
import type { Clock } from "@/services/clock/clock";
import { AUTH_ORIGIN, functionUrl, PROJECT_ID } from "./addresses";

/**
 * The real Firebase client, pointed at the emulators. Each call carries the
 * app's time, for the dev server to follow. Each `install` has its own account.
 */
export function emulatorBackend(
    clock: Clock,
    persistence: Persistence,
    install?: string
): Backend {
    const connect = once(() => {
        const app = initializeApp(
            { projectId: PROJECT_ID, apiKey: "demo" },
            install
        );
        const auth = initializeAuth(app, { persistence });
        connectAuthEmulator(auth, AUTH_ORIGIN, { disableWarnings: true });
        return auth;
    });
    return {
        get auth() {
            return connect();
        },
        callable: name =>
            httpsCallableFromURL(
                getFunctions(connect().app),
                `${functionUrl(name)}?now=${clock.now().getTime()}`
            ),
    };
}
