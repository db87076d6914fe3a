import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import type { Network } from "./network";

export const deviceNetwork: Network = {
    isOnline: () =>
        getNetworkStateAsync().then(
            // On Android, a kind of network that the library does not know,
            // such as USB, counts as not connected even when it works.
            state => state.isConnected !== false || !!state.isInternetReachable,
            () => true
        ),
    onChange(listener) {
        const subscription = addNetworkStateListener(listener);
        return () => subscription.remove();
    },
};
