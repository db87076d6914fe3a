import { aWorksheet } from "@/test/builders/cbt";
import { describeWhatFollows } from "./progressWording";

const afterFirstSession = ({ isPro = false, isHardMoment = false }) =>
    describeWhatFollows(
        aWorksheet("stress", "stress-loop"),
        { can: () => isPro },
        isHardMoment
    );

it("invites only a subscriber to the second session", () => {
    expect(afterFirstSession({ isPro: true })).toMatch(
        "Next is “Steady the body”"
    );
    expect(afterFirstSession({})).toBe(
        "You can reread your answers whenever you like. The rest of this programme is part of Pro."
    );
});

it("does not mention Pro at a hard moment", () => {
    expect(afterFirstSession({ isHardMoment: true })).toBe(
        "You can reread your answers whenever you like."
    );
});
