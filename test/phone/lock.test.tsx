import {
    act,
    fireEventAsync,
    renderAsync,
    screen,
    waitFor,
} from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { authenticateAsync } from "expo-local-authentication";
import { AppState, Platform } from "react-native";
import { ScreenStackItem } from "react-native-screens";
import "@/index";
import { deviceFiles } from "@/services/files/deviceFiles";
import { resetUiStores } from "@/stores/createUiStore";
import { A_RECOVERY_CODE } from "@/test/builders/backup";
import { sampleFile } from "./sampleFile";

jest.mock("expo-local-authentication", () => ({
    SecurityLevel: { NONE: 0 },
    getEnrolledLevelAsync: async () => 3,
    isEnrolledAsync: async () => true,
    authenticateAsync: jest.fn(async () => ({ success: true })),
}));

jest.mock("@/services/cipher/expoCipher", () => ({
    expoCipher: {
        seal: async plain =>
            Buffer.concat([Buffer.alloc(12), plain, Buffer.alloc(16)]),
        open: async sealed => sealed.subarray(12, -16),
    },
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
    await connection.query(
        "INSERT INTO app_state (key, value) VALUES ('recoveryCode', ?)",
        [JSON.stringify({ code: A_RECOVERY_CODE, isStoredElsewhere: true })]
    );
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
        screen.getByText("Save check-in", { includeHiddenElements: true })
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

/** Taps a button on the backup screen, and waits until the phone's own window has opened. */
async function backUpWith(button, systemWindow) {
    await tap("Settings");
    await tap(/^Back up,/);
    await tap(button);
    await waitFor(() => expect(systemWindow).toHaveBeenCalled(), PATIENTLY);
}

async function returnAt(time) {
    jest.setSystemTime(new Date(`2027-01-21T${time}`));
    await enter("active");
}

const onlyOn = os => (Platform.OS === os ? test : () => {});

onlyOn("ios")(
    "locking closes the share sheet, and a short absence does not",
    async () => {
        const neverCloses = new Promise(() => {});
        await backUpWith(
            "Back up now",
            jest.spyOn(deviceFiles, "share").mockReturnValue(neverCloses)
        );
        // RNSScreenStack.mm dismisses whatever is presented before it presents a modal.
        const modals = () =>
            screen
                .UNSAFE_queryAllByType(ScreenStackItem)
                .filter(
                    item => item.props.stackPresentation === "transparentModal"
                );

        await enter("background");
        await returnAt("21:04:50");
        expect(modals()).toHaveLength(0);

        await enter("background");
        authenticateAsync.mockResolvedValueOnce({ error: "user_cancel" });
        await returnAt("21:30");
        expect(modals()).toHaveLength(1);
        await act(async () => modals()[0].props.onAppear());
        expect(modals()).toHaveLength(0);

        await tap("Unlock");
        expect(
            await screen.findByText("Did you save the file?", {}, PATIENTLY)
        ).toBeVisible();
    }
);

onlyOn("android")(
    "a folder that is chosen after the app has locked gets the file only once it is unlocked",
    async () => {
        let choose;
        const chosen = new Promise(resolve => (choose = resolve));
        const save = jest.fn();
        await backUpWith(
            "Save to a folder",
            jest.spyOn(deviceFiles, "pickFolder").mockReturnValue(chosen)
        );

        // Android gives the picker's answer before the app is active again.
        await enter("background");
        await act(async () => choose({ save }));
        authenticateAsync.mockResolvedValueOnce({ error: "user_cancel" });
        await returnAt("21:30");
        expect(save).not.toHaveBeenCalled();

        await tap("Unlock");
        expect(
            await screen.findByText("Last made today", {}, PATIENTLY)
        ).toBeVisible();
        expect(save).toHaveBeenCalledTimes(1);
    }
);
