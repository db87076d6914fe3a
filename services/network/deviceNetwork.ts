import {
    addNetworkStateListener,
    getNetworkStateAsync,
    type NetworkState,
} from "expo-network";
import type { Network } from "./network";

const mayBeOnline = (state: NetworkState) => state.isConnected !== false;

export const deviceNetwork: Network = {
    isOnline: () => getNetworkStateAsync().then(mayBeOnline, () => true),
    onChange(listener) {
        const subscription = addNetworkStateListener(state =>
            listener(mayBeOnline(state))
        );
        return () => subscription.remove();
    },
};
