import {
    NavigationContainerRefContext,
    NavigationContext,
    NavigationRouteContext,
} from "@react-navigation/native";
import { act, render, renderHook, screen } from "@testing-library/react-native";
import { BackHandler, TextInput } from "react-native";
import { NameDialog } from "@/components/common/overlay/NameDialog";
import { ServicesContext } from "@/hooks/contexts";
import { useBackButton } from "@/hooks/navigation/useBackButton";
import { deviceScreenCover } from "@/services/screenCover/deviceScreenCover";

let mockWindow = { isSecure: false };

jest.mock("expo-screen-capture/build/ExpoScreenCapture", () => ({
    preventScreenCapture: async () => (mockWindow.isSecure = true),
    allowScreenCapture: async () => (mockWindow.isSecure = false),
}));

test("a recreated activity is hidden from the app switcher too", async () => {
    await deviceScreenCover.setEnabled(true);
    mockWindow = { isSecure: false };
    await deviceScreenCover.setEnabled(true);
    expect(mockWindow.isSecure).toBe(true);

    await deviceScreenCover.setEnabled(false);
    expect(mockWindow.isSecure).toBe(false);
});

test("a page takes Back only while it is in front", () => {
    const listen = jest.spyOn(BackHandler, "addEventListener");
    const onBack = jest.fn();
    const isFocused = jest.fn(() => false);
    renderHook(() => useBackButton(onBack), {
        wrapper: props => (
            <NavigationContext value={{ isFocused }} {...props} />
        ),
    });
    const [, pressBack] = listen.mock.lastCall;

    expect(pressBack()).toBe(false);
    isFocused.mockReturnValue(true);
    expect(pressBack()).toBe(true);
    expect(onBack).toHaveBeenCalledTimes(1);
});

test("a dialog's field is focused after its window has opened", () => {
    jest.useFakeTimers();
    render(
        <ServicesContext value={{}}>
            <NavigationContainerRefContext value={{}}>
                <NavigationRouteContext value={{ key: "CheckIn" }}>
                    <NameDialog
                        title="New tag"
                        label="Name"
                        confirmLabel="Add"
                        initial=""
                    />
                </NavigationRouteContext>
            </NavigationContainerRefContext>
        </ServicesContext>
    );
    expect(screen.getByLabelText("Name")).toHaveProp("autoFocus", false);
    expect(TextInput.prototype.focus).not.toHaveBeenCalled();
    act(() => jest.advanceTimersByTime(300));
    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
});
