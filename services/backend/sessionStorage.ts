import type { ReactNativeAsyncStorage } from "firebase/auth";
import type { Secrets } from "@/services/secrets/secrets";

/** Firebase's keys hold colons and brackets, which secure store refuses. */
const nameOf = (key: string) => key.replace(/[^\w.-]/g, "_");

export function sessionStorage(secrets: Secrets): ReactNativeAsyncStorage {
    return {
        getItem: key => secrets.get(nameOf(key)),
        setItem: (key, value) => secrets.set(nameOf(key), value),
        removeItem: key => secrets.remove(nameOf(key)),
    };
}
