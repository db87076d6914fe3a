import { composeAsync, isAvailableAsync } from "expo-mail-composer";
import { deviceLinks } from "@/services/links/links";
import { deviceMail } from "./deviceMail";

jest.mock("expo-mail-composer", () => ({
    composeAsync: jest.fn(),
    isAvailableAsync: jest.fn(),
}));
jest.mock("@/services/links/links", () => ({
    deviceLinks: { open: jest.fn() },
}));
beforeEach(() => jest.resetAllMocks());

const draft = {
    to: "help@moonpond.example",
    subject: "1 + 1",
    body: "a&bcc=b\nc \ud83d",
};

it("uses the composer where there is one", async () => {
    isAvailableAsync.mockResolvedValue(true);
    expect(await deviceMail.compose(draft)).toBe(true);
    expect(composeAsync.mock.calls[0][0].recipients).toEqual([draft.to]);
    expect(deviceLinks.open).not.toHaveBeenCalled();
});

it("falls back to a link in which typed text stays text", async () => {
    isAvailableAsync.mockResolvedValue(true);
    composeAsync.mockRejectedValue(new Error("No account"));
    deviceLinks.open.mockResolvedValue(true);
    expect(await deviceMail.compose(draft)).toBe(true);
    expect(deviceLinks.open).toHaveBeenCalledWith(
        "mailto:help@moonpond.example?subject=1%20%2B%201&body=a%26bcc%3Db%0D%0Ac%20%EF%BF%BD"
    );
});

it("says so when no app takes the draft", async () => {
    deviceLinks.open.mockResolvedValue(false);
    expect(await deviceMail.compose(draft)).toBe(false);
});
