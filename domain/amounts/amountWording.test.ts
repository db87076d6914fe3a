import { anAmount } from "@/test/builders/amount";
import { describeAmount, describeAmounts } from "./amountWording";

const sleep = anAmount("Hours slept", { kind: "hours" });
const coffee = anAmount("Coffee");
const dose = anAmount("Dose", { kind: "number", unit: "mg" });

test.each([
    ["6½ hours slept", sleep, 6.5],
    ["¾ hour slept", sleep, 0.75],
    ["1 hour slept", sleep, 1],
    ["0 hours slept", sleep, 0],
    ["6.05 hours slept", sleep, 6.05],
    ["6.3 hours slept", sleep, 19 / 3],
    ["Reading: 2 hours", anAmount("Reading", { kind: "hours" }), 2],
    ["3 coffees", coffee, 3],
    ["1 coffee", coffee, 1],
    ["Steps: 4,210", anAmount("Steps"), 4210],
    ["Energy: 6.5/10", anAmount("Energy", { kind: "scale" }), 6.5],
    ["Dose: 0.125 mg", dose, 0.125],
    ["Dose: 1,200.125 mg", dose, 1200.125],
    ["Outside: −3.5", anAmount("Outside", { kind: "number" }), -3.5],
])("a value reads %s", (words, amount, value) => {
    expect(describeAmount(amount, value)).toBe(words);
});

test("a check-in's values come in the user's order, with 0 and without blanks", () => {
    expect(
        describeAmounts({ Coffee: 0, "Hours slept": 8 }, [sleep, dose, coffee])
    ).toEqual(["8 hours slept", "0 coffees"]);
});
