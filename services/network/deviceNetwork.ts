import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";
import type { Network } from "./network";

export const deviceNetwork: Network = {
    isOnline: () =>
        getNetworkStateAsync().then(
            state => state.isConnected !== false,
            () => true
        ),
    onChange(listener) {
        const subscription = addNetworkStateListener(listener);
        return () => subscription.remove();
    },
};
