import { liftedEveryThirdDay, reportOn } from "@/test/builders/patternInput";
import { patternCard } from "./recordCards";

const report = reportOn(liftedEveryThirdDay(90, "Run"));
const run = report.patternFor("Run");
const wordsOn = lead =>
    patternCard({ ...run, lead, sameDay: lead }, report.table).facts.join(" ");

test("only a Solid or Likely pattern reaches the coach as a fact", () => {
    expect(wordsOn(run.lead)).not.toMatch("Not proven");
    expect(wordsOn({ ...run.lead, tier: "likely", q: 0.04 })).toMatch(
        /^Your days may be.*Not proven/
    );
    expect(wordsOn({ ...run.lead, tier: "early", why: "chance" })).toMatch(
        "Not proven"
    );
});

test("a card about harder days carries the caution", () => {
    expect(wordsOn({ ...run.lead, r: -0.5 })).toMatch(
        "The hard day may come first"
    );
});
