import { readFileSync } from "node:fs";
import { FAKE_RELEASE_ENV, fakePublisher } from "@/test/fakes/fakePublisher";
import { readReleaseSettings } from "./releaseSettings";

const setEnv = changes =>
    jest.replaceProperty(process, "env", { ...FAKE_RELEASE_ENV, ...changes });
afterEach(() => jest.restoreAllMocks());

it("reads a complete set", () => {
    setEnv({});
    expect(readReleaseSettings()).toMatchObject({
        publisher: fakePublisher,
        productIds: { monthly: "pro.monthly", yearly: "pro.yearly" },
    });
});

it("names each setting that is missing or malformed", () => {
    setEnv({
        EXPO_PUBLIC_FIREBASE_API_KEY: undefined,
        EXPO_PUBLIC_SUPPORT_EMAIL: "",
        EXPO_PUBLIC_TERMS_URL: "moonpond.example/terms",
    });
    expect(readReleaseSettings).toThrow(
        [
            "settings:",
            "  EXPO_PUBLIC_FIREBASE_API_KEY is missing",
            "  EXPO_PUBLIC_SUPPORT_EMAIL is missing",
            "  EXPO_PUBLIC_TERMS_URL is not an https link",
            "Copy",
        ].join("\n")
    );
});

it("has every setting in .env.example", () => {
    expect(readFileSync(".env.example", "utf8").match(/^\w+(?==)/gm)).toEqual(
        expect.arrayContaining(Object.keys(FAKE_RELEASE_ENV))
    );
});
