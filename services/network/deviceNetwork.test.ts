// The states follow the library's NetworkModule.kt.
import { getNetworkStateAsync } from "expo-network";
import { deviceNetwork } from "./deviceNetwork";

jest.mock("expo-network", () => ({ getNetworkStateAsync: jest.fn() }));

test.each([
    ["no network", false, false, false],
    ["Wi-Fi that Android has not yet checked", true, true, false],
    ["a kind of network that the library does not know", true, false, true],
])(
    "with %s, online is %s",
    async (_, isOnline, isConnected, isInternetReachable) => {
        getNetworkStateAsync.mockResolvedValue({
            isConnected,
            isInternetReachable,
        });
        expect(await deviceNetwork.isOnline()).toBe(isOnline);
    }
);
