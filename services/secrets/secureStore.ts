import * as SecureStore from "expo-secure-store";
import type { Secrets } from "./secrets";

export const secureStore: Secrets = {
    get: name => SecureStore.getItemAsync(name),
    set: (name, value) => SecureStore.setItemAsync(name, value),
    remove: name => SecureStore.deleteItemAsync(name),
};
