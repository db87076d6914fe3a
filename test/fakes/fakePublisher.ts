import type { Publisher } from "@/services/publisher/publisher";

export const fakePublisher: Publisher = {
    supportEmail: "support@moonpond.example",
    termsUrl: "https://moonpond.example/terms",
    privacyUrl: "https://moonpond.example/privacy",
    modelProvider: "Example AI",
};

/** Lets tests build the release entry. Nothing answers at these addresses. */
export const FAKE_RELEASE_ENV = {
    EXPO_PUBLIC_FIREBASE_API_KEY: "demo",
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: "demo-moonpond",
    EXPO_PUBLIC_FIREBASE_APP_ID: "demo",
    EXPO_PUBLIC_SUPPORT_EMAIL: fakePublisher.supportEmail,
    EXPO_PUBLIC_TERMS_URL: fakePublisher.termsUrl,
    EXPO_PUBLIC_PRIVACY_URL: fakePublisher.privacyUrl,
    EXPO_PUBLIC_MODEL_PROVIDER: fakePublisher.modelProvider,
    EXPO_PUBLIC_MONTHLY_PRODUCT_ID: "pro.monthly",
    EXPO_PUBLIC_YEARLY_PRODUCT_ID: "pro.yearly",
};
