import {
    act,
    fireEventAsync,
    renderAsync,
    screen,
} from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { authenticateAsync } from "expo-local-authentication";
import { AppState } from "react-native";
import "../../index";

jest.mock("expo-local-authentication", () => ({
    SecurityLevel: { NONE: 0 },
    getEnrolledLevelAsync: async () => 3,
    isEnrolledAsync: async () => true,
    authenticateAsync: jest.fn(async () => ({ success: true })),
}));

const [[App]] = registerRootComponent.mock.calls;
const PATIENTLY = { timeout: 20_000 };

const tap = async name =>
    fireEventAsync.press(
        (await screen.findAllByLabelText(name, {}, PATIENTLY))[0]
    );

const listeners = new Set();
AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
});

const enter = state =>
    act(async () => {
        AppState.currentState = state;
        [...listeners].forEach(listener => listener(state));
    });

test("an open dialog leaves in the app switcher and behind the lock, and comes back", async () => {
    jest.useFakeTimers({ now: new Date("2027-01-21T21:04") });
    AppState.currentState = "active";
    await renderAsync(<App />);
    await tap("Settings");
    await tap(/^App lock/);
    await screen.findByRole(
        "switch",
        { name: /^App lock/, checked: true },
        PATIENTLY
    );
    await tap("Back");
    await tap("Good");
    await tap("New tag");

    await enter("inactive");
    expect(
        screen.queryByText("Add tag", { includeHiddenElements: true })
    ).toBeNull();

    await enter("background");
    jest.setSystemTime(new Date("2027-01-21T21:30"));
    authenticateAsync.mockResolvedValueOnce({ error: "user_cancel" });
    await enter("active");
    expect(screen.getByText("Moonpond is locked")).toBeVisible();
    expect(
        screen.getByText("Feeling good", { includeHiddenElements: true })
    ).not.toBeVisible();

    await tap("Unlock");
    expect(await screen.findByText("Add tag", {}, PATIENTLY)).toBeOnTheScreen();
});
