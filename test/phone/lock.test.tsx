import {
    act,
    fireEventAsync,
    renderAsync,
    screen,
} from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { authenticateAsync } from "expo-local-authentication";
import { AppState } from "react-native";
import "@/index";
import { resetUiStores } from "@/stores/createUiStore";
import { sampleFile } from "./sampleFile";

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

const openSample = sampleFile.open;
jest.spyOn(sampleFile, "open").mockImplementation(async () => {
    const connection = await openSample();
    await connection.exec("UPDATE settings SET lock_enabled = 1");
    return connection;
});

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date("2027-01-21T21:04") });
    resetUiStores();
    AppState.currentState = "active";
    await renderAsync(<App />);
});

test("an open dialog leaves in the app switcher and behind the lock, and comes back", async () => {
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

test("the cover lifts when the system remounts the app on its return", async () => {
    await screen.findByText("12-day streak", {}, PATIENTLY);
    await enter("background");
    await screen.unmountAsync();
    await enter("active");
    await renderAsync(<App />);
    expect(
        await screen.findByText("12-day streak", {}, PATIENTLY)
    ).toBeVisible();
});
