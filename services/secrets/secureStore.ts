import * as SecureStore from "expo-secure-store";
import type { Keychain } from "./secrets";

export const deviceKeychain: Keychain = service => {
    // Android's option cannot be null, so the default is asked for by leaving it out.
    const options = service === undefined ? {} : { keychainService: service };
    return {
        get: name => SecureStore.getItemAsync(name, options),
        set: (name, value) => SecureStore.setItemAsync(name, value, options),
        remove: name => SecureStore.deleteItemAsync(name, options),
    };
};

export const secureStore = deviceKeychain();
