import type { Host } from "@/functions/src/host";

/** Follows the clock of the app that calls, which the dev panel can move. */
export const devHost: Host = {
    now: request =>
        new Date(Number(request.rawRequest.query.now) || Date.now()),
    signingKey: () => "for the emulators only",
    secrets: [],
};
