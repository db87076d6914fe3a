import {
    authenticateAsync,
    getEnrolledLevelAsync,
} from "expo-local-authentication";
import { deviceBiometrics } from "./deviceBiometrics";

jest.mock("expo-local-authentication", () => ({
    authenticateAsync: jest.fn(),
    getEnrolledLevelAsync: jest.fn(),
    SecurityLevel: { NONE: 0 },
}));

test.each([
    [3, { success: true }, "passed"],
    [1, { success: true }, "passed"],
    [3, { success: false, error: "user_cancel" }, "cancelled"],
    [3, { success: false, error: "system_cancel" }, "cancelled"],
    [1, { success: false, error: "lockout" }, "failed"],
    [0, { success: false, error: "passcode_not_set" }, "unprotected"],
])("at level %d, %j counts as %s", async (level, result, verdict) => {
    getEnrolledLevelAsync.mockResolvedValue(level);
    authenticateAsync.mockResolvedValue(result);
    expect(await deviceBiometrics.prompt("Unlock")).toBe(verdict);
});

test("a prompt that Android rejects keeps the app locked", async () => {
    getEnrolledLevelAsync.mockResolvedValue(3);
    authenticateAsync.mockRejectedValue(new Error("No activity"));
    expect(await deviceBiometrics.prompt("Unlock")).toBe("failed");
});
