import { initializeApp } from "firebase-admin/app";
import { createVerifyPurchase } from "@/functions/src/pro/verifyPurchase";
import { createRelay } from "@/functions/src/relay/createRelay";
import { devHost } from "./devHost";
import { devModel } from "./model/devModel";
import { standInStore } from "./standInStore";

initializeApp();

export const verifyPurchase = createVerifyPurchase(devHost, {
    ios: standInStore,
    android: standInStore,
});

export const {
    createConversation,
    coachReply,
    condenseMemory,
    journalInsight,
} = createRelay(devHost, devModel);
