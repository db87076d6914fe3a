import { deviceNetwork } from "@/services/network/deviceNetwork";
import type { Network } from "@/services/network/network";
import { devSetting } from "./devSetting";

export const airplaneMode = devSetting("airplaneMode", false);

/** The browser's own connection, with a switch in the panel. */
export const standInNetwork: Network = {
    isOnline: async () => !airplaneMode.get() && deviceNetwork.isOnline(),
    onChange(listener) {
        const stops = [
            deviceNetwork.onChange(listener),
            airplaneMode.subscribe(listener),
        ];
        return () => stops.forEach(stop => stop());
    },
};
