import { HttpsError } from "firebase-functions/https";
import * as logger from "firebase-functions/logger";
import { z } from "zod";
import type { Store, Stores } from "./store";

type Env = Record<string, string | undefined>;

const text = z.string().trim().min(1);
const list = text.transform(value => value.split(/\s*,\s*/));

const appleSettings = z.object({
    PRO_PRODUCT_IDS: list,
    APPLE_BUNDLE_ID: text,
    APPLE_APP_ID: z.coerce.number().int().positive(),
    APPLE_KEY_ID: text,
    APPLE_ISSUER_ID: text,
    APPLE_PRIVATE_KEY: text,
    APPLE_ROOT_CERTIFICATES: list,
});

const playSettings = z.object({
    PRO_PRODUCT_IDS: list,
    PLAY_PACKAGE_NAME: text,
});

function readSettings<Settings>(schema: z.ZodType<Settings>, env: Env) {
    const result = schema.safeParse(env);
    if (result.success) return result.data;
    const missing = result.error.issues.map(issue => issue.path[0]);
    logger.error("Store settings are missing", { missing });
    throw new HttpsError("failed-precondition", "This store is not set up.");
}

async function openAppStore(env: Env): Promise<Store> {
    const settings = readSettings(appleSettings, env);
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
    const settings = readSettings(playSettings, env);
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
