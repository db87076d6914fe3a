import { fireEvent, renderAsync, screen } from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import "../../index";

const [[App]] = registerRootComponent.mock.calls;

/** Text outside a <Text>, which a browser forgives and a phone does not. */
function bareText(node) {
    return (node.children ?? []).flatMap(child => {
        if (typeof child !== "string") return bareText(child);
        return node.type === "Text" ? [] : [child];
    });
}

async function find(name) {
    const [element] = await screen.findAllByLabelText(
        name,
        {},
        { timeout: 20_000 }
    );
    expect([screen.toJSON()].flat().flatMap(bareText)).toEqual([]);
    return element;
}

const tap = async name => fireEvent.press(await find(name));

beforeEach(async () => {
    jest.useFakeTimers({ now: new Date("2027-01-21T21:04") });
    await renderAsync(<App />);
});

test("the release entry checks in by screen reader", async () => {
    await tap("Good");
    fireEvent(await find("How strongly?"), "accessibilityAction", {
        nativeEvent: { actionName: "increment" },
    });
    expect(await find("How strongly?")).toHaveAccessibilityValue({ now: 4 });
    await tap("Exercise");
    expect(await find("Exercise")).toBeChecked();
    await tap("Save check-in");
    expect(await find(/^13-day streak/)).toBeOnTheScreen();
});
