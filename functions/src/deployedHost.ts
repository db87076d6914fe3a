import { HttpsError } from "firebase-functions/https";
import { defineSecret } from "firebase-functions/params";
import type { Host } from "./host";
import { freeTokensPerDay } from "./relay/freeTokensPerDay";

const signingKey = defineSecret("SIGNING_KEY");

export const deployedHost: Host = {
    now: () => new Date(),
    signingKey() {
        const key = signingKey.value();
        if (key) return key;
        throw new HttpsError("failed-precondition", "SIGNING_KEY is not set.");
    },
    secrets: [signingKey],
    freeTokensPerDay: freeTokensPerDay(process.env),
};
