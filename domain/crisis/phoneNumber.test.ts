import { callUrl, textUrl } from "./crisisRegion";
import { dialable } from "./phoneNumber";

test.each([
    ["07700 900123", "07700900123"],
    ["(202) 555-0143", "2025550143"],
    ["+44 (0)20 7946 0958", "+442079460958"],
    ["(0)20 7946 0958", "02079460958"],
    ["\u202D+1\u00A0202\u2011555\u20110143\u202C", "+12025550143"],
    ["＋８１ ３ １２３４ ５６７８", "+81312345678"],
    ["111", "111"],
    ["", null],
    ["202 555 0143 ext 12", null],
    ["202 555 0143, 202 555 0178", null],
    ["202 555 0143 / 202 555 0178", null],
    ["*21*2025550143#", null],
    ["2025550143?body=hello", null],
])("%j is dialled as %j", (typed, number) => {
    expect(dialable(typed)).toBe(number);
});

test("a number in another country keeps its +", () => {
    expect(callUrl("+442079460958")).toBe("tel:+442079460958");
    expect(textUrl({ number: "+442079460958" }, "ios")).toBe(
        "sms:+442079460958"
    );
});
