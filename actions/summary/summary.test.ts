import { READY_AMOUNTS } from "@/domain/amounts/amountForm";
import {
    addDays,
    eachDay,
    lastDays,
    MS_PER_DAY,
} from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { estimatePages } from "@/domain/summary/length";
import { drawPlot } from "@/domain/summary/moodPlot";
import { A4, LETTER, paperFor } from "@/domain/summary/paper";
import { composeSummary } from "@/domain/summary/summary";
import { summaryHtml } from "@/domain/summary/summaryHtml";
import { anAmount } from "@/test/builders/amount";
import { nightsUpTo } from "@/test/builders/cbt";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { aGoal } from "@/test/builders/goal";
import { makeLapsed } from "@/test/builders/pro";
import { storeRecords } from "@/test/builders/records";
import { aPlanLine } from "@/test/builders/safetyPlan";
import { aThoughtRecord } from "@/test/builders/summary";
import { aTag } from "@/test/builders/tag";
import { fakeFiles } from "@/test/fakes/fakeFiles";
import { readOffer } from "./readOffer";
import { shareSummary } from "./shareSummary";

const TODAY = "2027-01-21";
const WORK = BUILT_IN_TAGS.work.id;

/** Every text that the user wrote starts with "own". The days with "ownTag" are great. */
function livedOn(days, hasPlan = false) {
    const hasTag = date => [1, 2, 5].includes(Number(date.slice(8)) ** 3 % 11);
    return {
        ActivityTag: [aTag("ownTag")],
        Amount: [
            anAmount("ownAmount"),
            anAmount("slept", READY_AMOUNTS.sleep),
            anAmount("Pain", { kind: "number", unit: "ownUnit" }),
        ],
        Goal: [aGoal("ownTag", "2026-01-05"), aGoal(WORK, "2026-01-05")],
        MoodEntry: days.map((date, index) =>
            aCheckIn(date, {
                mood: hasTag(date) ? "great" : "low",
                tagIds: hasTag(date) ? ["ownTag", WORK] : [WORK],
                note: "ownNote",
                feelings: ["Tired", "ownFeeling"],
                amounts: { ownAmount: 2, slept: 7, Pain: index && 1 },
            })
        ),
        HealthDaily: days.map(localDate => ({
            localDate,
            steps: 4321,
            sleepMinutes: null,
            restingHr: null,
        })),
        SleepNight: nightsUpTo(days.at(-1), days.length),
        SafetyPlanLine: hasPlan ? [aPlanLine("signs", "ownPlan")] : [],
    };
}

async function offerOf(records, range, more = {}) {
    const { db } = await testContext();
    await storeRecords(db, records);
    const request = { today: TODAY, hasPatterns: true, uses24Hours: true };
    return readOffer(db, { ...request, range, ...more });
}

const everything = offer =>
    Object.fromEntries(
        offer.parts.flatMap(part => part.items).map(item => [item.key, true])
    );
const sectionIn = (summary, title) =>
    summary.bands.flat().find(section => section.title.startsWith(title));

describe("half a year of records", () => {
    const range = lastDays(180, TODAY);
    const records = {
        ...livedOn(eachDay(range), true),
        CbtProgress: [
            aThoughtRecord(TODAY, "ownThought", 1, {
                emotion: "ownEmotion",
                situation: "ownSituation",
            }),
        ],
    };
    let offer;
    beforeAll(async () => void (offer = await offerOf(records, range)));

    test("nothing that was written, and no health value, is in it until it is picked", () => {
        const { body } = summaryHtml(composeSummary(offer, {}, ""), A4);
        expect(body).not.toMatch(/own[A-Z]|4,321/);
        expect(body).toMatch(/Tired.*Hours slept.*Work.*1 thought record/);
    });

    test("picking everything still leaves out notes and the safety plan", () => {
        const summary = composeSummary(offer, everything(offer), "");
        expect(new Set(JSON.stringify(summary).match(/own[A-Z]\w+/g))).toEqual(
            new Set(
                "Tag Amount Unit Feeling Thought Emotion"
                    .split(" ")
                    .map(kind => `own${kind}`)
            )
        );
        expect(sectionIn(summary, "Patterns").rows).toMatchObject([
            { text: "Brighter with ownTag", value: "Solid" },
        ]);
        expect(sectionIn(summary, "Sleep diary").rows[1]).toEqual({
            date: "Aug 2026",
            text: "Average of 31 nights, 8 h in bed",
            value: "8 h · 100%",
        });
    });

    test("a part that is switched off takes its picked rows with it", () => {
        const picks = { ...everything(offer), thoughts: false };
        expect(JSON.stringify(composeSummary(offer, picks, ""))).not.toMatch(
            /ownThought/
        );
    });

    test("after Pro has ended there are no patterns", async () => {
        const { parts } = await offerOf(records, range, { hasPatterns: false });
        expect(parts.map(part => part.key)).not.toContain("patterns");
    });
});

test("other days change nothing, even in the week that the dates cut", async () => {
    const range = { from: "2026-09-02", to: "2026-11-26" };
    const wider = eachDay({ from: "2026-03-01", to: TODAY });
    const withPain = records => ({
        ...records,
        MoodEntry: records.MoodEntry.map(each => ({
            ...each,
            amounts: { Pain: Number(each.localDate.slice(5, 7)) },
        })),
    });
    const alone = await offerOf(withPain(livedOn(eachDay(range))), range);
    const among = await offerOf(
        {
            ...withPain(livedOn(wider)),
            CbtProgress: [aThoughtRecord(addDays(range.to, 1), "Later")],
        },
        range
    );
    expect(among).toEqual(alone);
    expect(
        sectionIn(composeSummary(among, {}, ""), "Goals").rows
    ).toMatchObject([{ text: "Work", value: "Kept 11 of 11 weeks" }]);
});

test("the chart breaks at a day without a check-in, and can draw a single day", async () => {
    const MoodEntry = ["18", "19", "21"].map(day => aCheckIn(`2027-01-${day}`));
    const drawn = async days => {
        const { parts } = await offerOf({ MoodEntry }, lastDays(days, TODAY));
        return drawPlot(parts[0].section.plot, 300, 100);
    };
    const { line, dots } = await drawn(4);
    expect(line.match(/[ML]/g)).toEqual(["M", "L"]);
    expect(dots).toHaveLength(3);
    expect((await drawn(1)).dots).toEqual([{ x: 170, y: 24 }]);
});

test("right-to-left words keep their direction after an English label", async () => {
    const answers = { emotion: "Fear", balancedThought: "ربما!" };
    const offer = await offerOf(
        { CbtProgress: [aThoughtRecord(TODAY, "لا!", 1, answers)] },
        lastDays(14, TODAY)
    );
    const { opening, rows } = sectionIn(
        composeSummary(offer, everything(offer), ""),
        "Thought"
    );
    expect(opening).toMatch("eased in 1 of the 1 that I rated.");
    expect(rows[0].details).toEqual([
        "Feeling: Fear",
        "More balanced: \u2068“ربما!”\u2069",
    ]);
});

test("the paper follows the region", () => {
    expect(["US", "MX", "GB", null].map(paperFor)).toEqual([
        LETTER,
        LETTER,
        A4,
        A4,
    ]);
});

describe("sharing", () => {
    let phone, offer;
    const share = (talk = "", options = {}) =>
        shareSummary(
            phone,
            { summary: composeSummary(offer, {}, talk), paper: A4 },
            options
        );
    const printing = pageCount => ({
        toPdf: async () => ({ bytes: new Uint8Array(1), pageCount }),
    });
    beforeEach(async () => {
        phone = {
            ...(await testContext()),
            files: fakeFiles(),
            printer: printing(3),
        };
        offer = await offerOf({}, lastDays(14, TODAY));
        await makeLapsed(phone, 29);
    });

    test("it is gated as export is", async () => {
        await share();
        phone.clock.advance(2 * MS_PER_DAY);
        await expect(share()).rejects.toThrow("part of Pro");
        expect(phone.files.shared).toMatchObject([
            { name: "moonpond-summary-2027-01-08-to-2027-01-21.pdf" },
        ]);
    });

    test("too much is refused, also when only the printer finds it out", async () => {
        await expect(share("a".repeat(2001))).rejects.toThrow("2,000");
        await expect(share("a\n".repeat(160))).rejects.toThrow("three pages");
        expect(estimatePages(composeSummary(offer, {}, "Hi"), A4)).toBe(1);
        phone.printer = printing(4);
        await expect(share()).rejects.toThrow("three pages");
        expect(phone.files.shared).toEqual([]);
    });

    test("a job that is stopped while it prints sends nothing", async () => {
        const progress = async done => {
            if (done === 1) throw new Error("Cancelled");
        };
        await expect(share("", { progress })).rejects.toThrow("Cancelled");
        expect(phone.files.shared).toEqual([]);
    });
});
