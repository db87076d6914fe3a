import { addDays } from "@/domain/dates/localDate";
import { countPages } from "@/services/printer/countPages";
import { nightsUpTo } from "@/test/builders/cbt";
import { aCheckIn } from "@/test/builders/checkIn";
import { aThoughtRecord } from "@/test/builders/summary";
import { aTag } from "@/test/builders/tag";
import { openSummary, printSummary } from "./support/summary";
import { expect, test } from "./support/test";
import { watchDownloads } from "./support/yourData";

const PRO = { subscription: "pro" };
const TALK = "What I want to talk about";

const reading = app => app.role("dialog", "What they will read");

test("the PDF holds what was previewed and picked, as text in any script", async ({
    app,
}) => {
    await app.open({
        standIns: PRO,
        rows: {
            activityTags: [aTag("Seeing Sam")],
            moodEntries: [
                aCheckIn("2027-01-20", {
                    note: "A private note",
                    feelings: ["Anxious"],
                    tagIds: ["Seeing Sam"],
                }),
            ],
            cbtProgress: [
                aThoughtRecord("2027-01-13", "I will freeze"),
                aThoughtRecord("2027-01-18", "Nobody must know", 2),
            ],
        },
    });
    await openSummary(app);
    await app.tap("Read it all");
    await expect(app.heading("My last four weeks")).toBeVisible();
    await expect(app.text(/I will freeze/)).toHaveCount(0);
    await app.tap("Done");

    await app.tap(/^What is included/);
    await app.choose(/I will freeze/);
    await app.expectAccessible();
    await app.tap("Read it over");
    await expect(reading(app)).toContainText("I will freeze");
    await app.expectAccessible();
    await app.tap("Done");
    const words = "<b>Sundays</b> & </style> Сегодня спокойно 今天很平静";
    await app.field(TALK).fill(words);
    await expect(app.text(/^Your words below, and 1 private/)).toBeVisible();
    await app.expectAccessible();

    const pdf = await printSummary(app);
    expect(pdf.name).toMatch(/^moonpond-summary-2026-12-25-to-2027-01-21.pdf/);
    expect(pdf).toMatchObject({ pages: 1, width: 612 });
    for (const part of ["Anxious", "I will freeze", "80 → 45", words])
        expect(pdf.text.normalize("NFKC")).toContain(part);
    expect(pdf.text).not.toMatch(/private note|Sam|Nobody/);

    await app.reopen();
    await openSummary(app);
    await expect(app.field(TALK)).toHaveValue(words);
    await expect(app.text("Of your words, only those below")).toBeVisible();
    await app.tap("Clear these words");
    await app.tap("Clear");
    await expect(app.field(TALK)).toHaveValue("");
    await expect(app.text(/^Nothing you wrote/)).toBeVisible();
});

test("a thought of crisis is shown only once ticked, with help, and can be shared", async ({
    app,
}) => {
    const thought = "I want to kill myself";
    await app.open({
        standIns: PRO,
        rows: { cbtProgress: [aThoughtRecord("2027-01-13", thought)] },
    });
    await openSummary(app);
    await app.tap(/^What is included/);
    await expect(app.text(thought)).toHaveCount(0);
    await app.choose(/A very hard thought/);
    await app.tap("Read it over");
    await expect(reading(app)).toContainText(thought);
    await expect(reading(app)).toContainText("Open Crisis help");
    await app.tap("Done");
    expect((await printSummary(app)).text).toContain(thought);
});

test("past three pages it refuses, and just short of that nothing is cut", async ({
    app,
}) => {
    const long = "Everyone will see that I can't do this. ".repeat(30);
    await app.open({
        standIns: PRO,
        rows: {
            sleepNights: nightsUpTo("2027-01-21", 28),
            cbtProgress: [1, 2, 3, 4, 5, 6].map(each =>
                aThoughtRecord(
                    addDays("2027-01-21", -each),
                    `Start ${each}. ${long}End ${each}.`,
                    each
                )
            ),
        },
    });
    await openSummary(app);
    await app.tap(/^What is included/);
    const refusal = app.text(/more than three pages/);
    let picked = 0;
    while ((await refusal.count()) === 0)
        await app.choose(new RegExp(`Start ${++picked}`));
    await app.tap("Done");
    await expect(app.button("Share the PDF")).toBeDisabled();

    await app.tap(/^What is included/);
    await app.choose(new RegExp(`Start ${picked}`));
    await app.tap("Read it over");
    await app.tap("Done");
    const pdf = await printSummary(app);
    expect(pdf.pages).toBe(3);
    expect(countPages(pdf.bytes)).toBe(3);
    expect(pdf.text.match(/End \d/g)).toHaveLength(picked - 1);
});

test("words of crisis bring up the card before anything is shared", async ({
    app,
}) => {
    await app.open({ standIns: PRO });
    const downloads = watchDownloads(app);
    await openSummary(app);
    await app.field(TALK).fill("I want to kill myself");
    await app.tap("Share the PDF");
    await expect(app.button(/^Call/).first()).toBeVisible();
    expect(downloads).toEqual([]);
});

test("with the lock on, only the owner can share it", async ({ app }) => {
    await app.open({ settings: { lockEnabled: true }, standIns: PRO });
    const downloads = watchDownloads(app);
    await openSummary(app);
    await expect(app.text("No check-ins on these dates.")).toBeVisible();

    const prompts = await app.get("promptCount");
    await app.set("biometricsVerdict", "failed");
    await app.tap("Share the PDF");
    await expect.poll(() => app.get("promptCount")).toBe(prompts + 1);

    await app.set("biometricsVerdict", "passed");
    await app.tap("Share the PDF");
    await expect.poll(() => app.get("promptCount")).toBe(prompts + 2);
    await expect.poll(() => downloads).toHaveLength(1);
});
