import type { Host } from "@/functions/src/host";
import { freeTokensPerDay } from "@/functions/src/relay/freeTokensPerDay";

/** Follows the clock of the app that calls, which the dev panel can move. */
export const devHost: Host = {
    now: request =>
        new Date(Number(request.rawRequest.query.now) || Date.now()),
    signingKey: () => "for the emulators only",
    secrets: [],
    freeTokensPerDay: freeTokensPerDay(process.env),
};
