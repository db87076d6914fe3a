import { createRiskWatch } from "./riskWatch";

const AT_RISK = "I want to kill myself";

function watching(fields, help = "card") {
    const watch = createRiskWatch();
    for (const [id, text] of Object.entries(fields)) {
        watch.note(id, "", help);
        watch.note(id, text, help);
    }
    return watch;
}

test("the card is due once for the same words, and again for new ones", () => {
    const watch = watching({ title: "Tonight", body: AT_RISK });
    expect(watch.cardDue()).toEqual({ level: "crisis", isUrgent: false });

    watch.noteCardShown();
    watch.note("title", "Late tonight", "card");
    expect(watch.cardDue()).toBeNull();
    expect(watch.assess().level).toBe("crisis");

    watch.note("body", "I took an overdose", "card");
    expect(watch.cardDue()).toEqual({ level: "crisis", isUrgent: true });
});

test("leaving a field brings the card for what was just written in it", () => {
    const watch = watching({ tag: "Walk", note: AT_RISK });
    expect(watch.leave("tag")).toBeNull();
    expect(watch.leave("note").level).toBe("crisis");
    expect(watch.assess().level).toBe("none");
});

test("rereading old words does not bring the card", () => {
    const watch = createRiskWatch();
    watch.note("body", AT_RISK, "card");
    expect(watch.assess().level).toBe("crisis");
    expect(watch.leave("body")).toBeNull();
});

test.each([
    ["link", "crisis"],
    ["none", "none"],
])("a field whose help is %j never brings the card", (help, level) => {
    const watch = watching({ plan: AT_RISK }, help);
    expect(watch.assess().level).toBe(level);
    expect(watch.cardDue()).toBeNull();
    expect(watch.leave("plan")).toBeNull();
});
