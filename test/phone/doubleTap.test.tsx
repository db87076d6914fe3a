import { NavigationContext } from "@react-navigation/native";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { doubleTap } from "@/constants/layout";
import { ServicesContext } from "@/hooks/contexts";

jest.useFakeTimers();

const pause = () => act(() => jest.advanceTimersByTime(doubleTap.milliseconds));
const tapAt = (pageY, touch = {}) =>
    fireEvent(screen.getByLabelText("Next"), "click", {
        nativeEvent: { pageX: 200, pageY, ...touch },
    });

function renderButton(props = {}, navigation = undefined) {
    const onPress = jest.fn();
    render(
        <ServicesContext value={{ haptics: { tick() {} } }}>
            <NavigationContext value={navigation}>
                <Touchable label="Next" onPress={onPress} {...props} />
            </NavigationContext>
        </ServicesContext>
    );
    return onPress;
}

afterEach(pause);

test.each(["button", "switch"])(
    "a %s acts once on two taps that arrive before the next frame",
    role => {
        const onPress = renderButton({ role });
        tapAt(700);
        tapAt(704);
        expect(onPress).toHaveBeenCalledTimes(1);

        pause();
        tapAt(700);
        expect(onPress).toHaveBeenCalledTimes(2);
    }
);

test("a quick tap somewhere else counts", () => {
    const onPress = renderButton();
    tapAt(700);
    tapAt(640);
    expect(onPress).toHaveBeenCalledTimes(2);
});

test("a quick tap one button to the side counts", () => {
    const onPress = renderButton();
    tapAt(700, { pageX: 200 });
    tapAt(700, { pageX: 244 });
    expect(onPress).toHaveBeenCalledTimes(2);
});

test("a second half that a busy phone delivers late does not count", () => {
    const onPress = renderButton();
    const timeStamp = performance.now();
    tapAt(700, { timeStamp });
    pause();
    tapAt(700, { timeStamp: timeStamp + 150 });
    expect(onPress).toHaveBeenCalledTimes(1);
});

test("a screen that is sliding away takes no tap", () => {
    const onPress = renderButton({}, { isFocused: () => false });
    tapAt(700);
    fireEvent.press(screen.getByLabelText("Next"));
    expect(onPress).not.toHaveBeenCalled();
});

test("a pager takes every tap", () => {
    const onPress = renderButton({ repeats: true });
    tapAt(700);
    tapAt(700);
    expect(onPress).toHaveBeenCalledTimes(2);
});
