import { HttpsError } from "firebase-functions/https";
import { z } from "zod";
import { type Env, readEnv, textSetting } from "@/functions/src/readEnv";
import type { Store, Stores } from "./store";

const list = textSetting.transform(value => value.split(/\s*,\s*/));

const appleSettings = z.object({
    PRO_PRODUCT_IDS: list,
    APPLE_BUNDLE_ID: textSetting,
    APPLE_APP_ID: z.coerce.number().int().positive(),
    APPLE_KEY_ID: textSetting,
    APPLE_ISSUER_ID: textSetting,
    APPLE_PRIVATE_KEY: textSetting,
    APPLE_ROOT_CERTIFICATES: list,
});

const playSettings = z.object({
    PRO_PRODUCT_IDS: list,
    PLAY_PACKAGE_NAME: textSetting,
});

function notSetUp(): never {
    throw new HttpsError("failed-precondition", "This store is not set up.");
}

async function openAppStore(env: Env): Promise<Store> {
    const settings = readEnv("Store", appleSettings, env) ?? notSetUp();
    const { AppStoreServerAPIClient } =
        await import("@apple/app-store-server-library");
    const { appStore } = await import("./appStore");
    return appStore({
        productIds: settings.PRO_PRODUCT_IDS,
        bundleId: settings.APPLE_BUNDLE_ID,
        appId: settings.APPLE_APP_ID,
        rootCertificates: settings.APPLE_ROOT_CERTIFICATES.map(certificate =>
            Buffer.from(certificate, "base64")
        ),
        onlineChecks: true,
        apiFor: environment =>
            new AppStoreServerAPIClient(
                settings.APPLE_PRIVATE_KEY,
                settings.APPLE_KEY_ID,
                settings.APPLE_ISSUER_ID,
                settings.APPLE_BUNDLE_ID,
                environment
            ),
    });
}

async function openPlayStore(env: Env): Promise<Store> {
    const settings = readEnv("Store", playSettings, env) ?? notSetUp();
    const { androidpublisher, auth } =
        await import("@googleapis/androidpublisher");
    const { playStore } = await import("./playStore");
    return playStore({
        productIds: settings.PRO_PRODUCT_IDS,
        packageName: settings.PLAY_PACKAGE_NAME,
        api: androidpublisher({
            version: "v3",
            auth: new auth.GoogleAuth({
                scopes: "https://www.googleapis.com/auth/androidpublisher",
            }),
        }),
    });
}

function onFirstUse(open: () => Promise<Store>): Store {
    let store: Store | undefined;
    return async (token, now) => (store ??= await open())(token, now);
}

/**
 * Each store opens on first use: one can be set up without the other, and
 * their libraries add nothing to the cold start of a coach reply.
 */
export function configuredStores(env: Env): Stores {
    return {
        ios: onFirstUse(() => openAppStore(env)),
        android: onFirstUse(() => openPlayStore(env)),
    };
}
