import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { AppState } from "react-native";
import { DatabaseContext, ServicesContext } from "@/hooks/contexts";
import { useOwnerAction } from "@/hooks/lock/useOwnerAction";
import { useUnlock } from "@/hooks/lock/useUnlock";
import { deviceBiometrics } from "@/services/biometrics/deviceBiometrics";
import { useLockStore } from "@/stores/lockStore";

/** Answers the prompt that Android's module is waiting on, if there is one. */
let mockAnswer = null;

// As LocalAuthenticationModule.kt does it: while one prompt is unanswered,
// another is refused, and only cancelling frees it.
jest.mock("expo-local-authentication/build/ExpoLocalAuthentication", () => ({
    getEnrolledLevelAsync: async () => 3,
    authenticateAsync: () =>
        new Promise(resolve => {
            if (mockAnswer)
                return resolve({ success: false, error: "app_cancel" });
            mockAnswer = result => {
                mockAnswer = null;
                resolve(result);
            };
        }),
    cancelAuthenticate: async () =>
        mockAnswer?.({ success: false, error: "user_cancel" }),
}));
jest.unmock("expo-local-authentication");

test("Unlock works after Android has dropped a prompt without an answer", async () => {
    AppState.currentState = "active";
    const services = { biometrics: deviceBiometrics };
    const { result } = renderHook(() => useUnlock({ isPaused: false }), {
        wrapper: props => (
            <ServicesContext value={services}>
                <DatabaseContext value={{}} {...props} />
            </ServicesContext>
        ),
    });
    await act(async () => {});
    const dropped = mockAnswer;
    expect(dropped).not.toBeNull();

    await act(async () => result.current.unlock());
    expect(mockAnswer).not.toBe(dropped);
    expect(useLockStore.getState().isUnlocked).toBeNull();

    await act(async () => mockAnswer({ success: true }));
    expect(useLockStore.getState().isUnlocked).toBe(true);
});

test("another tap on an owner's action replaces a dropped prompt, and the action runs once", async () => {
    const cache = new QueryClient({
        defaultOptions: {
            queries: { staleTime: Infinity, gcTime: Infinity },
            mutations: { gcTime: Infinity },
        },
    });
    cache.setQueryData(["settings"], { lockEnabled: true });
    const services = { biometrics: deviceBiometrics };
    const backUp = jest.fn(async () => {});
    const { result } = renderHook(() => useOwnerAction("Back up", backUp), {
        wrapper: props => (
            <QueryClientProvider client={cache}>
                <ServicesContext value={services}>
                    <DatabaseContext value={{}} {...props} />
                </ServicesContext>
            </QueryClientProvider>
        ),
    });
    await act(async () => result.current.run());
    const dropped = mockAnswer;
    expect(dropped).not.toBeNull();

    await act(async () => result.current.run());
    expect(mockAnswer).not.toBe(dropped);
    expect(backUp).not.toHaveBeenCalled();

    mockAnswer({ success: true });
    await waitFor(() => expect(backUp).toHaveBeenCalledTimes(1));
});
