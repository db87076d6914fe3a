import { initializeApp } from "firebase-admin/app";
import { defineSecret } from "firebase-functions/params";
import { deployedHost } from "./deployedHost";
import { configuredStores } from "./purchases/configuredStores";
import { createVerifyPurchase } from "./purchases/verifyPurchase";

initializeApp();

export const verifyPurchase = createVerifyPurchase(
    deployedHost,
    configuredStores(process.env),
    [defineSecret("APPLE_PRIVATE_KEY")]
);
