import { z } from "zod";

const text = z.string("is missing").trim().min(1, "is missing");
const link = text.pipe(
    z.url({ protocol: /^https$/, error: "is not an https link" })
);

const settingsSchema = z.object({
    FIREBASE_API_KEY: text,
    FIREBASE_PROJECT_ID: text,
    FIREBASE_APP_ID: text,
    SUPPORT_EMAIL: text.pipe(z.email("is not a mail address")),
    TERMS_URL: link,
    PRIVACY_URL: link,
    MODEL_PROVIDER: text,
    MONTHLY_PRODUCT_ID: text,
    YEARLY_PRODUCT_ID: text,
});

/** Throws unless all are set. Metro calls it too, so that the build fails first. */
export function readReleaseSettings() {
    // Expo inlines a variable only where its whole name is written out.
    const { data, error } = settingsSchema.safeParse({
        FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
        FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
        FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
        SUPPORT_EMAIL: process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
        TERMS_URL: process.env.EXPO_PUBLIC_TERMS_URL,
        PRIVACY_URL: process.env.EXPO_PUBLIC_PRIVACY_URL,
        MODEL_PROVIDER: process.env.EXPO_PUBLIC_MODEL_PROVIDER,
        MONTHLY_PRODUCT_ID: process.env.EXPO_PUBLIC_MONTHLY_PRODUCT_ID,
        YEARLY_PRODUCT_ID: process.env.EXPO_PUBLIC_YEARLY_PRODUCT_ID,
    });
    if (error) {
        throw new Error(
            [
                "Moonpond cannot be built for phones without its settings:",
                ...error.issues.map(
                    ({ path, message }) =>
                        `  EXPO_PUBLIC_${path.join()} ${message}`
                ),
                "Copy .env.example to .env and fill it in.",
            ].join("\n")
        );
    }

    return {
        firebase: {
            apiKey: data.FIREBASE_API_KEY,
            projectId: data.FIREBASE_PROJECT_ID,
            appId: data.FIREBASE_APP_ID,
        },
        publisher: {
            supportEmail: data.SUPPORT_EMAIL,
            termsUrl: data.TERMS_URL,
            privacyUrl: data.PRIVACY_URL,
            modelProvider: data.MODEL_PROVIDER,
        },
        productIds: {
            monthly: data.MONTHLY_PRODUCT_ID,
            yearly: data.YEARLY_PRODUCT_ID,
        },
    };
}
