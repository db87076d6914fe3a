/* eslint-disable @typescript-eslint/no-require-imports -- mock factories cannot use imports */
import { FAKE_RELEASE_ENV } from "@/test/fakes/fakePublisher";

Object.assign(process.env, FAKE_RELEASE_ENV);

jest.mock("expo", () => ({
    ...jest.requireActual("expo"),
    registerRootComponent: jest.fn(),
}));
jest.mock("expo-audio/build/AudioModule", () => ({
    __esModule: true,
    default: require("@/test/fakes/fakeAudioModule").fakeAudioModule,
}));
jest.mock("expo-crypto", () => ({
    randomUUID: require("node:crypto").randomUUID,
}));
jest.mock("expo-local-authentication", () => ({
    isEnrolledAsync: async () => true,
}));
jest.mock("expo-localization", () => ({
    getLocales: () => [{ regionCode: "GB" }],
    getCalendars: () => [
        { firstWeekday: 2, uses24hourClock: true, timeZone: "Europe/London" },
    ],
}));
jest.mock("expo-network", () => ({
    getNetworkStateAsync: async () => ({ isConnected: true }),
    addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock("expo-notifications", () => ({
    getPermissionsAsync: async () => ({ granted: true }),
    getNotificationChannelAsync: async () => null,
    getAllScheduledNotificationsAsync: async () => [],
    dismissAllNotificationsAsync: async () => {},
    setNotificationHandler() {},
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
}));
jest.mock("expo-secure-store", () => {
    const { get, set, remove } =
        require("@/test/fakes/fakeSecrets").fakeSecrets();
    return { getItemAsync: get, setItemAsync: set, deleteItemAsync: remove };
});
jest.mock("@gorhom/bottom-sheet", () => ({
    __esModule: true,
    ...require("@gorhom/bottom-sheet/mock"),
}));
jest.mock("@kingstinct/react-native-healthkit", () => ({
    CategoryValueSleepAnalysis: {},
}));
jest.mock("react-native-health-connect", () =>
    jest.requireActual("react-native-health-connect/src/constants")
);
jest.mock("react-native-keyboard-controller", () =>
    require("react-native-keyboard-controller/jest")
);
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default
);

// Nothing is laid out here, and a list with no size draws no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
    const box = height => () => ({ x: 0, y: 0, width: 350, height });
    return {
        ...jest.requireActual(
            "@shopify/flash-list/dist/recyclerview/utils/measureLayout"
        ),
        measureParentSize: box(700),
        measureFirstChildLayout: box(700),
        measureItemLayout: box(100),
    };
});

// Firebase never answers, which no screen may wait for.
jest.mock("firebase/app", () => ({ initializeApp() {} }));
jest.mock("firebase/functions", () => ({ getFunctions() {} }));
jest.mock("firebase/auth", () => ({
    getReactNativePersistence() {},
    initializeAuth: () => ({ authStateReady: () => new Promise(() => {}) }),
}));

// SQLCipher exists only on phones. Its own test covers the key.
jest.mock("@/services/sqlite/encryptedFile", () => ({
    createEncryptedFile: () => require("./sampleFile").sampleFile,
}));
