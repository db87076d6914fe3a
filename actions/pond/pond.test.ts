import { readHome } from "@/actions/home/readHome";
import { GREETINGS, REASSURANCES } from "@/data/pond/frogLines";
import { putCheckIn } from "@/database/repositories/moodEntries";
import {
    findFrogName,
    listVisitors,
    putVisitor,
} from "@/database/repositories/pond";
import { seedSample } from "@/dev/sample/seedSample";
import { addDays, eachDay, lastDays } from "@/domain/dates/localDate";
import { BUILT_IN_TAGS } from "@/domain/entities/activityTag";
import { visitorDescriptor } from "@/domain/entities/visitor";
import { frogLines } from "@/domain/pond/frogLines";
import { listSitters } from "@/domain/pond/seating";
import { backupOf, restoreInto } from "@/test/builders/backup";
import { aCheckIn } from "@/test/builders/checkIn";
import { testContext } from "@/test/builders/context";
import { fillDisk, freeDisk } from "@/test/builders/fullDisk";
import { aGoal } from "@/test/builders/goal";
import { anEntry } from "@/test/builders/journalEntry";
import { storeRecords } from "@/test/builders/records";
import { aTag } from "@/test/builders/tag";
import { aVisitor } from "@/test/builders/visitor";
import { nameFrog, seatVisitor } from "./changePond";
import { countDeeds } from "./countDeeds";
import { welcomeVisitor } from "./welcomeVisitor";

const TODAY = "2027-01-21";
const checkInsOn = (dates, fields = {}) =>
    dates.map(date => aCheckIn(date, fields));

const isWelcome = line =>
    REASSURANCES.some(words => line.endsWith(` ${words}`));

async function pondWith(records) {
    const context = await testContext(`${TODAY}T21:04`);
    await storeRecords(context.db, records);
    const visitAt = (time, soughtHelpAt = null) => {
        context.clock.set(time);
        return welcomeVisitor(context, soughtHelpAt);
    };
    const linesOn = async (day, morningAfter = null) =>
        frogLines({
            ...(await readHome(context.db, day)),
            moonPhase: 0.5,
            isHardMoment: false,
            morningAfter,
        });
    return { ...context, visitAt, linesOn };
}

const imported = () =>
    pondWith({ MoodEntry: checkInsOn(eachDay(lastDays(100, TODAY))) });

describe("arrivals", () => {
    it("brings three in the first week of low check-ins, and the last after a year", async () => {
        const { db, visitAt } = await pondWith({});
        const came = {};
        for (let day = 1; day <= 367; day++) {
            const date = addDays(TODAY, day - 1);
            await putCheckIn(db, aCheckIn(date, { mood: "low" }));
            const id = await visitAt(`${date}T21:00`);
            if (id) came[id] = day;
        }
        expect(came).toEqual({
            snail: 1,
            dragonfly: 2,
            rabbit: 4,
            otter: 10,
            ladybird: 20,
            bat: 45,
            fox: 90,
            kite: 180,
            turtle: 250,
            swan: 365,
            heron: 366,
        });
    });

    it("lets in one a day after an import, whatever the clock does", async () => {
        const { visitAt } = await imported();
        expect(await visitAt(`${TODAY}T23:50`)).toBe("snail");
        expect(await visitAt(`${TODAY}T08:00`)).toBeNull();
        expect(await visitAt("2027-01-22T00:10")).toBeNull();
        expect(await visitAt("2027-01-20T09:00")).toBeNull();
        expect(await visitAt("2031-01-01T09:00")).toBe("dragonfly");
        expect(await visitAt("2027-01-22T09:00")).toBe("rabbit");
    });

    it("lets in no second one when a restore backdates today's", async () => {
        const { db, visitAt } = await imported();
        await visitAt(`${TODAY}T08:00`);
        const [ours] = await listVisitors(db);
        const theirs = aVisitor("snail", "2026-03-01");
        await putVisitor(db, visitorDescriptor.merge(ours, theirs));
        expect(await listVisitors(db)).toEqual([theirs]);
        expect(await visitAt(`${TODAY}T21:00`)).toBeNull();
    });

    it("brings five years' visitors one a day, and a backup keeps them and the frog's name", async () => {
        const phone = await pondWith({
            MoodEntry: checkInsOn(eachDay(lastDays(1826, TODAY))),
        });
        for (let day = 0; day < 3; day++)
            for (const time of ["00:05", "09:00", "23:55"])
                await phone.visitAt(`${addDays(TODAY, day)}T${time}`);
        await nameFrog(phone, "Pickle");
        await seatVisitor(phone, { id: "snail", isSitting: false });
        const met = await listVisitors(phone.db);
        expect(met.map(each => each.localDate)).toEqual(
            eachDay(lastDays(3, "2027-01-23"))
        );

        const newPhone = await pondWith({});
        newPhone.clock.set("2027-01-23T23:56");
        await restoreInto(newPhone, await backupOf(phone));
        expect(await listVisitors(newPhone.db)).toEqual(met);
        expect(await findFrogName(newPhone.db)).toBe("Pickle");
        expect(await newPhone.visitAt("2027-01-23T23:58")).toBeNull();
    });

    it("stores no half of an arrival on a full disk, and still has it due", async () => {
        const { db, visitAt } = await imported();
        await fillDisk(db);
        await expect(visitAt(`${TODAY}T21:00`)).rejects.toThrow();
        expect(await listVisitors(db)).toEqual([]);
        await freeDisk(db);
        expect(await visitAt(`${TODAY}T21:05`)).toBe("snail");
    });

    it("waits out an awful day and the quiet hours", async () => {
        const { visitAt } = await pondWith({
            MoodEntry: checkInsOn([TODAY], { mood: "awful" }),
        });
        const soughtHelpAt = new Date("2027-01-22T08:00");
        expect(await visitAt(`${TODAY}T22:00`)).toBeNull();
        expect(await visitAt("2027-01-22T09:00", soughtHelpAt)).toBeNull();
        expect(await visitAt("2027-01-22T12:00", soughtHelpAt)).toBe("snail");
    });

    it.each([
        ["2027-01-17", "turtle"],
        ["2027-01-18", "dragonfly"],
    ])("greets a return from %s with the %s", async (last, id) => {
        const { visitAt } = await pondWith({
            MoodEntry: checkInsOn([last, TODAY]),
            Visitor: [aVisitor("snail", last)],
        });
        expect(await visitAt(`${TODAY}T21:00`)).toBe(id);
    });

    it("counts every kind of deed in a lived-in journal", async () => {
        const { db } = await testContext();
        await seedSample(db, "season", TODAY);
        const { returns: _, ...done } = await countDeeds(db, [], TODAY);
        expect(Object.keys(done).filter(deed => !done[deed])).toEqual([]);
        expect(done).toMatchObject({ entries: 40, thoughts: 1, tools: 10 });
    });

    it("does not reward a goal that means less care", async () => {
        const { db } = await pondWith({
            ActivityTag: [aTag("Meds", { id: "meds", since: "2027-01-01" })],
            Goal: [aGoal("meds", "2027-01-11", { direction: "at-most" })],
            MoodEntry: checkInsOn(eachDay(lastDays(11, TODAY))),
        });
        expect((await countDeeds(db, [], TODAY)).goalWeeks).toBe(0);
    });
});

it("seats the newest until the user chooses, and then keeps to the choice", async () => {
    const context = await pondWith({
        Visitor: ["snail", "pebbles", "lantern"].map((id, index) =>
            aVisitor(id, addDays(TODAY, index - 5))
        ),
    });
    const sitters = async (day = TODAY) =>
        listSitters(await listVisitors(context.db), day);
    expect(await sitters()).toEqual(["pebbles", "lantern"]);
    await seatVisitor(context, { id: "snail", isSitting: true });
    expect(await sitters()).toEqual(["snail", "lantern"]);

    await putVisitor(context.db, aVisitor("mouse", "2027-01-22"));
    expect(await sitters("2027-01-22")).toEqual(["snail", "mouse"]);
    expect(await sitters("2027-01-23")).toEqual(["snail", "lantern"]);

    context.clock.set("2027-01-23T10:00");
    await seatVisitor(context, { id: "lantern", isSitting: false });
    expect(await sitters("2027-01-23")).toEqual(["snail"]);
});

describe("the frog", () => {
    it("takes a name, refuses a long one, and lets it go", async () => {
        const context = await pondWith({});
        await nameFrog(context, "  Sir  Hops ");
        await expect(nameFrog(context, "x".repeat(17))).rejects.toThrow("16");
        expect(await findFrogName(context.db)).toBe("Sir Hops");
        await nameFrog(context, " ");
        expect(await findFrogName(context.db)).toBeNull();
    });

    it.each([
        ["\u200B\u3164", null],
        ["\u202EPickle\u0007", "Pickle"],
        ["<b>$& 👩‍🌾", "<b>$& 👩‍🌾"],
    ])("reads the name %j as %j", async (typed, name) => {
        const context = await pondWith({});
        await nameFrog(context, typed);
        expect(await findFrogName(context.db)).toBe(name);
    });

    it("welcomes someone back before it announces a visitor", async () => {
        const { visitAt, linesOn } = await pondWith({
            MoodEntry: checkInsOn(["2027-01-10"]),
        });
        const [welcome] = await linesOn(TODAY);
        expect(isWelcome(welcome)).toBe(true);
        expect(await visitAt(`${TODAY}T21:00`)).toBe("snail");
        expect((await linesOn(TODAY))[0]).toBe(welcome);
    });

    it("notices someone who writes without checking in, and never says that they were away", async () => {
        const sunday = "2027-01-17";
        const { linesOn } = await pondWith({
            MoodEntry: checkInsOn(["2027-01-02"]),
            JournalEntry: [anEntry(sunday)],
        });
        expect((await linesOn(sunday))[0]).toMatch(/^One entry written/);
        const monday = await linesOn("2027-01-18");
        expect(GREETINGS).toContain(monday[0]);
        expect(monday.join()).not.toContain("this week");
        expect(isWelcome((await linesOn(TODAY))[0])).toBe(true);
    });

    it.each([
        ["only checks in", "good", false],
        ["writes every day", "okay", true],
        ["is low every day", "low", false],
    ])(
        "reads differently for 30 days to someone who %s",
        async (_, mood, writes) => {
            const { db, visitAt, linesOn } = await pondWith({});
            const said = [];
            for (const day of eachDay(lastDays(30, TODAY))) {
                said.push((await linesOn(day))[0]);
                await storeRecords(db, {
                    MoodEntry: checkInsOn([day], { mood }),
                    JournalEntry: writes ? [anEntry(day)] : [],
                });
                await visitAt(`${day}T21:00`);
                said.push((await linesOn(day))[0]);
            }
            expect(new Set(said).size).toBe(60);
            expect(said.filter(line => line.length > 62)).toEqual([]);
        }
    );

    it("speaks of this week alone, and of no tag but a goal to do more", async () => {
        const { exercise, screenTime, family } = BUILT_IN_TAGS;
        const tagIds = [exercise.id, screenTime.id, family.id, "meds"];
        const { linesOn } = await pondWith({
            ActivityTag: [aTag("Therapy", { id: "meds" })],
            MoodEntry: checkInsOn(eachDay(lastDays(9, TODAY)), { tagIds }),
            JournalEntry: [anEntry("2027-01-17"), anEntry("2027-01-18")],
            Goal: [
                aGoal(exercise.id, "2027-01-04"),
                aGoal("meds", "2027-01-04"),
                aGoal(screenTime.id, "2027-01-04", { direction: "at-most" }),
            ],
        });
        const [first, ...answers] = await linesOn(TODAY);
        expect(first).toMatch(/^Exercise: four days this week\. /);
        expect(answers.filter(line => line.includes("this week"))).toEqual([
            "One entry written this week.",
            "Exercise: four days this week.",
            "Four check-ins this week.",
        ]);
    });

    it("counts nothing and jokes about nothing on a hard day", async () => {
        const { linesOn } = await pondWith({
            MoodEntry: checkInsOn(eachDay(lastDays(4, TODAY)), { mood: "low" }),
            Visitor: [aVisitor("snail", TODAY)],
        });
        expect((await linesOn(TODAY)).join()).not.toMatch(/week|snail|!/);
        const question = "Last night was heavy. How is this morning?";
        expect((await linesOn(TODAY, question))[0]).toBe(question);
    });
});
