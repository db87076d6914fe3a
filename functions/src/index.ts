import { initializeApp } from "firebase-admin/app";
import { defineSecret } from "firebase-functions/params";
import { deployedHost } from "./deployedHost";
import { configuredStores } from "./pro/configuredStores";
import { createVerifyPurchase } from "./pro/verifyPurchase";
import { createRelay } from "./relay/createRelay";
import { configuredModel } from "./relay/model/configuredModel";

initializeApp();

export const verifyPurchase = createVerifyPurchase(
    deployedHost,
    configuredStores(process.env),
    [defineSecret("APPLE_PRIVATE_KEY")]
);

export const {
    createConversation,
    coachReply,
    condenseMemory,
    journalInsight,
} = createRelay(deployedHost, () => configuredModel(process.env), [
    defineSecret("MODEL_API_KEY"),
]);
