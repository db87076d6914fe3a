import {
    act,
    fireEventAsync,
    renderAsync,
    screen,
} from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { AppState, Platform } from "react-native";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import "@/index";
import { TabNavigator } from "@/navigation/TabNavigator";
import { nodeDatabaseFile } from "@/test/fakes/nodeDatabaseFile";
import { faultsIn } from "./faultsIn";
import { sampleFile } from "./sampleFile";

// A subscriber.
jest.mock("expo-iap", () => ({
    ErrorCode: jest.requireActual("expo-iap").ErrorCode,
    initConnection: async () => true,
    purchaseUpdatedListener: () => ({ remove() {} }),
    fetchProducts: async () => [],
    getAvailablePurchases: async () => [],
    getActiveSubscriptions: async () => [{ isActive: true }],
}));

const [[App]] = registerRootComponent.mock.calls;
const openFile = jest.spyOn(sampleFile, "open");
const consoleError = jest.spyOn(console, "error");
const consoleWarn = jest.spyOn(console, "warn");

const laidOut = new WeakSet();

/** Charts and the breathing circle are drawn only once they have a size. */
function layOutNewViews() {
    const layout = { x: 0, y: 0, width: 350, height: 100 };
    const isWaiting = node =>
        node.type === "View" && node.props.onLayout && !laidOut.has(node);
    for (const view of screen.UNSAFE_root.findAll(isWaiting)) {
        laidOut.add(view);
        view.props.onLayout({ nativeEvent: { layout } });
    }
}

const isLoading = () => screen.queryAllByLabelText("Loading").length > 0;

/** Lets every read finish, then checks what was drawn. No real time is waited for. */
async function settle() {
    for (let round = 0; round < (isLoading() ? 100 : 6); round++) {
        await act(async () => layOutNewViews());
        await act(() => jest.advanceTimersByTimeAsync(70));
    }
    const drawn = [screen.toJSON()].flat();
    expect(drawn.flatMap(node => faultsIn(node))).toEqual([]);
    expect(consoleError).not.toHaveBeenCalled();
    expect(consoleWarn).not.toHaveBeenCalled();
}

async function launch() {
    jest.useFakeTimers({ now: new Date("2027-01-21T21:04") });
    AppState.currentState = "active";
    await renderAsync(<App />);
    await settle();
}

const control = name => screen.getAllByLabelText(name)[0];

async function tap(name) {
    await fireEventAsync.press(control(name));
    await settle();
}

const swipe = (name, actionName) =>
    fireEventAsync(control(name), "accessibilityAction", {
        nativeEvent: { actionName },
    });

/** For the routes that need any, from the sample. */
async function paramsByRoute() {
    const connection = await openFile.mock.results.at(-1).value;
    const first = async query => (await connection.query(query))[0];
    const idIn = async table => (await first(`SELECT id FROM ${table}`))[0];
    const [attemptId, programId, sessionId] = await first(
        "SELECT id, program_id, session_id FROM cbt_progress WHERE completed_at NOT NULL"
    );
    const conversationId = await idIn("conversations");
    return {
        Chat: { id: conversationId },
        CrisisBeforeSending: { conversationId, isUrgent: true },
        EditAmount: { id: await idIn("amounts") },
        EditCheckIn: { id: await idIn("mood_entries") },
        Feeling: { word: "Calm", length: "all" },
        Feelings: { length: 30 },
        Goal: { id: await idIn("goals") },
        JournalEditor: { id: await idIn("journal_entries") },
        PastExercise: {
            attemptId: await idIn(
                "cbt_progress WHERE answers ->> 'balancedThought' NOT NULL"
            ),
        },
        PastExercises: { exercise: "untangle" },
        PastTool: { id: await idIn("tool_sessions") },
        Experiment: { id: await idIn("experiments") },
        NewExperiment: { habit: { name: "Walk" } },
        Pattern: { id: BUILT_IN_TAGS.exercise.id },
        PatternChecks: { id: BUILT_IN_TAGS.exercise.id },
        PatternDays: { id: BUILT_IN_TAGS.exercise.id },
        Programme: { programId },
        Session: { programId, sessionId },
        SessionReview: { attemptId },
        ToolFinished: { id: "tool", kind: "box", durationSec: 64, note: null },
        WeeklyReport: { weekStart: "2027-01-11" },
    };
}

function expectLoaded(route) {
    const failures = screen.queryAllByText(/went wrong|didn't load/);
    expect([route, failures.length, isLoading()]).toEqual([route, 0, false]);
}

afterEach(() => {
    consoleError.mockClear();
    consoleWarn.mockClear();
});

test("every tab and route opens for a subscriber", async () => {
    await launch();
    for (const tab of ["Coach", "Journal", "Tools", "Insights", "Home"]) {
        await tap(tab);
        expectLoaded(tab);
    }
    await tap("Settings");
    expect(control(/^Manage subscription/)).toBeOnTheScreen();

    const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
    const params = await paramsByRoute();
    for (const name of navigation.getState().routeNames) {
        await act(async () =>
            navigation.reset({ routes: [{ name, params: params[name] }] })
        );
        await settle();
        expect(navigation.getState().routes).toMatchObject([{ name }]);
        expectLoaded(name);
    }
});

async function launchFirstTime() {
    openFile.mockImplementationOnce(() => nodeDatabaseFile().open());
    await launch();
    await tap("I understand");
    await tap("Not now");
    await tap("Not now");
}

test("a first launch leads through onboarding to Home", async () => {
    await launchFirstTime();
    expect(
        screen.getByRole(Platform.OS === "ios" ? "button" : "tab", {
            name: "Home",
        })
    ).toBeSelected();
});

test("the release entry checks in by screen reader", async () => {
    await launch();
    await tap("Good");
    await swipe("How strongly?", "increment");
    expect(control("How strongly?")).toHaveAccessibilityValue({ now: 4 });
    await tap("Exercise");
    expect(control("Exercise")).toBeChecked();
    await tap("More feelings");
    await tap("Inspired");
    await tap("Done");
    await tap(/^Hours slept: blank/);
    await tap("6½");
    await tap(/^Today, 21:04/);
    await swipe("Hour", "decrement");
    await tap("Done");
    expect(control(/^Today, 20:04/)).toBeOnTheScreen();
    await tap("Save check-in");
    expect(control(/^13-day streak/)).toBeOnTheScreen();
    expect(control(/Inspired.*6½ hours slept/)).toBeOnTheScreen();
});

test("a CBT answer past the limit is kept whole, and holds back only the next step", async () => {
    await launchFirstTime();
    const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
    async function openSession() {
        await act(async () =>
            navigation.navigate("Session", {
                programId: "anxiety",
                sessionId: "worry-tree",
            })
        );
        await settle();
    }
    const type = (field, length) =>
        fireEventAsync.changeText(control(field), "a".repeat(length));
    const refusal = () =>
        screen.queryByText("An answer holds up to 2,000 characters.");
    await openSession();
    await tap("Skip");
    await tap("Next");
    await tap("Skip");
    await tap(/^Yes, but not yet/);
    await tap("Next");
    await type("What you will do", 2001);
    await type("When you will do it", 2001);
    await tap("Close");

    await openSession();
    await type("What you will do", 2000);
    await tap("Next");
    expect(refusal()).toBeOnTheScreen();
    expect(control("When you will do it")).toHaveDisplayValue("a".repeat(2001));

    await type("When you will do it", 2000);
    expect(refusal()).toBeNull();
    await tap("Next");
    expect(control("What you will turn to")).toBeOnTheScreen();
});
