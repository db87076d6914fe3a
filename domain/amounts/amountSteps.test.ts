import { anAmount } from "@/test/builders/amount";
import { stepsFor, withAmountValue } from "./amountSteps";

const steps = (kind, values = [], name = "Amount") =>
    stepsFor(anAmount(name, { kind }), [
        { amounts: {} },
        ...values.map(value => ({ amounts: { [name]: value } })),
    ]);

test("the first step is to the usual value, except that a tally starts at one", () => {
    expect(steps("hours", [], "Hours slept").first).toBe(7);
    expect(steps("hours", [9, 6.4, 6]).first).toBe(6.5);
    expect(steps("scale").first).toBe(5);
    expect(steps("scale", [0, 0, 3]).first).toBe(1);
    expect(steps("count", [3, 3, 2]).first).toBe(1);
    expect(steps("count", [20, 25, 18]).first).toBe(20);
    expect(steps("number", [72.4, 73]).first).toBe(72.4);
    expect(steps("number").first).toBeNull();
});

test("a step lands on a round value and stays in range", () => {
    expect(steps("hours").next(6.2, 1)).toBe(6.5);
    expect(steps("hours").next(6.2, -1)).toBe(6);
    expect(steps("hours").next(24, 1)).toBe(24);
    expect(steps("number", [72.4]).next(72.3, 1)).toBe(72.4);
    expect(steps("number", [72.4]).next(0.3, -1)).toBe(0.2);
    expect(steps("number", [50]).next(50, 1)).toBe(51);
});

test("the choices surround the usual value", () => {
    expect(steps("scale", [9]).choices).toEqual([
        0, 1, 2, 3, 4, 5, 6, 7, 8, 9, 10,
    ]);
    expect(steps("hours", [7]).choices.at(0)).toBe(4);
    expect(steps("hours", [24]).choices.at(-1)).toBe(24);
    expect(steps("number", [50, 25, 50]).choices).toEqual([25, 50]);
});

test("0 is a value, and a blank has no key", () => {
    expect(withAmountValue({ a: 1 }, "b", 0)).toEqual({ a: 1, b: 0 });
    expect(withAmountValue({ a: 1, b: 0 }, "b", null)).toStrictEqual({ a: 1 });
});
