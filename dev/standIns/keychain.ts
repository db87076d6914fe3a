import type { Keychain } from "@/services/secrets/secrets";
import { devSetting } from "./devSetting";

export const keychainAnswers = devSetting("keychainAnswers", true);

/** Each phone has its own keychain, while the files go from one to the next. */
export const whichPhone = devSetting("whichPhone", 1);

export const standInKeychain: Keychain = service => {
    function secret(name: string) {
        if (!keychainAnswers.get()) throw new Error("Failing as asked");
        // The account and Pro follow the user, so that only the key is missed.
        const place = service ? `${whichPhone.get()}:${service}:` : "";
        return devSetting<string | null>(`secret:${place}${name}`, null);
    }
    return {
        get: async name => secret(name).get(),
        set: async (name, value) => secret(name).set(value),
        remove: async name => secret(name).set(null),
    };
};

export const standInSecrets = standInKeychain();
