import { yearlySaving } from "./plan";

const plans = (yearly, monthly) => [
    { id: "yearly", price: "", amount: yearly },
    { id: "monthly", price: "", amount: monthly },
];

it.each([
    [39.99, 5.99, 44],
    [30, 5, 50],
    [30.01, 5, 49],
    [60, 5, null],
    [70, 5, null],
    [null, 5, null],
])(
    "a year at %s against months at %s saves %s per cent",
    (yearly, monthly, saving) => {
        expect(yearlySaving(plans(yearly, monthly))).toBe(saving);
    }
);
