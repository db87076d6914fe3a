import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { ServicesContext } from "@/hooks/contexts";
import { DOUBLE_TAP_MS } from "@/hooks/navigation/lastTap";

jest.useFakeTimers();

const pause = () => act(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));
const tapAt = pageY =>
    fireEvent(screen.getByLabelText("Next"), "click", {
        nativeEvent: { pageY },
    });

function renderButton(props = {}) {
    const onPress = jest.fn();
    render(
        <ServicesContext value={{ haptics: { tick() {} } }}>
            <Touchable label="Next" onPress={onPress} {...props} />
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

test("a pager takes every tap", () => {
    const onPress = renderButton({ repeats: true });
    tapAt(700);
    tapAt(700);
    expect(onPress).toHaveBeenCalledTimes(2);
});
