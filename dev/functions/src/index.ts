import { initializeApp } from "firebase-admin/app";
import { createVerifyPurchase } from "../../../functions/src/purchases/verifyPurchase";
import { devHost } from "./devHost";
import { standInStore } from "./standInStore";

initializeApp();

export const verifyPurchase = createVerifyPurchase(devHost, {
    ios: standInStore,
    android: standInStore,
});
