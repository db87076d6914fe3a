import { ShortNumberInfo } from "google-libphonenumber";
import { callUrl, textUrl } from "@/domain/crisis/crisisRegion";
import { CRISIS_REGIONS } from "./crisisRegions";

test("every emergency number is one in its region, by libphonenumber", () => {
    const info = ShortNumberInfo.getInstance();
    const unknown = CRISIS_REGIONS.flatMap(
        ({ code, emergency, otherEmergency = [] }) =>
            [emergency, ...otherEmergency.map(other => other.number)]
                .filter(number => !info.isEmergencyNumber(number, code))
                .map(number => `${code} ${number}`)
    );
    expect(unknown).toEqual([]);
});

test("every region appears once, with a line to call", () => {
    const withLine = CRISIS_REGIONS.filter(region => region.lines[0].call);
    expect(new Set(withLine.map(region => region.code)).size).toBe(
        CRISIS_REGIONS.length
    );
});

test("numbers keep their leading zeros, and a text its keyword", () => {
    const shout = { number: "85258", keyword: "SHOUT" };
    expect(callUrl("0800 111 0 111")).toBe("tel:08001110111");
    expect(textUrl(shout, "ios")).toBe("sms:85258&body=SHOUT");
    expect(textUrl(shout, "android")).toBe("sms:85258?body=SHOUT");
});
