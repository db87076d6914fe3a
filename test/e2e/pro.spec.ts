import { AUTH_ORIGIN } from "@/dev/emulators/addresses";
import { aCheckIn } from "@/test/builders/checkIn";
import { fakePublisher } from "@/test/fakes/fakePublisher";
import { expect, test } from "./support/test";

const NOTE = "Told my sister about the interview";
const rows = { moodEntries: [aCheckIn("2027-01-21", { note: NOTE })] };

// Nothing here may need the server, so it never answers.
test.beforeEach(({ page }) => page.route(`${AUTH_ORIGIN}/**`, () => {}));

async function openPaywall(app, options = {}) {
    await app.open(options);
    await app.tap("Settings");
    await app.tap(/Free plan/);
}

/** Paid from 21 January until 20 February, a little after 21:04. */
async function buyAMonth(app, options = {}) {
    await openPaywall(app, options);
    await app.choose(/Monthly/);
    await app.tap("Continue");
    await expect(app.text("Paid until 20 February 2027")).toBeVisible();
}

async function expectSupportToOpen(app, heading) {
    await app.tap("Priority support");
    await expect(app.heading(heading)).toBeVisible();
    await app.tap(/^(Back|Close)$/);
}

test("the paywall states why it opened, the price and the terms", async ({
    app,
}) => {
    await app.open({ standIns: { canOpenLinks: false } });
    await app.tap("Settings");
    await app.tap("Priority support");

    await expect(app.text("front of the queue")).toBeVisible();
    await expect(
        app.text("Renews at $39.99 a year until you cancel")
    ).toBeVisible();
    await app.choose(/Monthly, \$5.99/);
    await expect(
        app.text("Renews at $5.99 a month until you cancel")
    ).toBeVisible();
    await app.expectAccessible();

    // An iPhone SE, less its status bar.
    await app.page.setViewportSize({ width: 375, height: 647 });
    await expect(app.button("Terms of use")).toBeInViewport({ ratio: 1 });
    await app.tap("Terms of use");
    await expect(app.text(fakePublisher.termsUrl)).toBeVisible();
    await expect(app.button("Breathe")).toBeInViewport();
    await expect(app.button("Crisis help")).toBeInViewport();
});

test("buying returns to where the user was, and lasts with the store and server down", async ({
    app,
    page,
}) => {
    await buyAMonth(app);
    await expect(app.heading("Settings")).toBeVisible();

    await app.set("storeAnswer", "unreachable");
    await app.reopen();
    await app.tap("Settings");
    await expectSupportToOpen(app, "How can we help?");
});

test("asking for a second insight says so, and buying keeps the rewritten entry", async ({
    app,
}) => {
    const writtenAt = "2027-01-20T17:00:00.000Z";
    const entry = {
        id: "entry",
        type: "reflection",
        body: "A long day.",
        localDate: "2027-01-20",
        weekStart: "2027-01-18",
        createdAt: writtenAt,
        updatedAt: writtenAt,
        insight: "You kept going.",
        insightAt: writtenAt,
        insightOutdated: false,
    };
    await app.open({ rows: { journalEntries: [entry] } });
    await app.goTo("Journal");
    await app.tap(/A long day/);
    await app.tap("Edit");
    await app.field("Entry").fill("A short day.");
    await app.tap("Ask again with Pro");
    await expect(app.text("this entry's free insight")).toBeVisible();

    await app.tap("Continue");
    await expect(app.button("Get a new insight")).toBeVisible();
    await expect(app.field("Entry")).toHaveValue("A short day.");
});

test("a purchase unlocks at once when nothing can be saved", async ({
    app,
}) => {
    await openPaywall(app);
    await app.set("databaseFault", "write");
    await app.tap("Continue");
    await expect(app.text("Paid until 21 January 2028")).toBeVisible();
});

test("an unreachable store, a cancelled, a failed and a pending payment each say so", async ({
    app,
}) => {
    await openPaywall(app, { standIns: { storeAnswer: "unreachable" } });
    await expect(app.text("The store can't be reached")).toBeVisible();
    await expect(app.button("Continue")).toBeHidden();
    await app.set("storeAnswer", "paid");
    await app.tap("Try again");

    for (const [answer, words] of [
        ["cancelled", "you weren't charged"],
        ["failed", "The store couldn't finish that"],
        ["pending", "waiting for approval"],
    ]) {
        await app.set("storeAnswer", answer);
        await app.tap("Continue");
        await expect(app.text(words)).toBeVisible();
    }
    await expect(app.button("Continue")).toBeHidden();

    await app.reopen();
    await app.tap("Settings");
    await app.tap(/^Payment waiting for approval/);
    await expect(app.text("Your payment is waiting")).toBeVisible();
    await expect(app.button("Continue")).toBeHidden();
    await app.tap("Close");

    await app.set("paidUntil", "2028-01-21T17:00:00.000Z");
    await expect(app.text("Paid until 21 January 2028")).toBeVisible();
});

test("Restore finds a subscription from another phone, or says that there is none", async ({
    app,
}) => {
    await openPaywall(app);
    await app.tap("Restore");
    await expect(app.text("no subscription to restore")).toBeVisible();

    await app.set("paidUntil", "2027-06-01T16:00:00.000Z");
    await app.tap("Restore");
    await expect(app.text("Paid until 1 June 2027")).toBeVisible();
});

test("with the store unreachable, Pro lasts three days past its expiry", async ({
    app,
}) => {
    await buyAMonth(app);
    await app.set("storeAnswer", "unreachable");

    await app.returnAt("2027-02-23T20:00");
    await expect(app.text("Pro pauses on 23 February 2027")).toBeVisible();
    await expectSupportToOpen(app, "How can we help?");

    await app.returnAt("2027-02-23T22:00");
    await expect(app.text("Pro is paused")).toBeVisible();
    await app.tap("Priority support");
    await expect(app.text("no need to buy it again")).toBeVisible();
    await app.tap("Close");

    await app.set("paidUntil", "2027-03-22T16:00:00.000Z");
    await app.set("storeAnswer", "paid");
    await app.returnAt("2027-02-24T09:00");
    await expect(app.text("Paid until 22 March 2027")).toBeVisible();
});

test("Pro ends at its expiry, export thirty days later, and the records stay", async ({
    app,
}) => {
    await buyAMonth(app, { rows });

    await app.returnAt("2027-02-20T22:00");
    await expect(app.text("It ran until 20 February 2027")).toBeVisible();
    await expectSupportToOpen(app, "Moonpond Pro");

    await app.returnAt("2027-03-22T23:30");
    await expect(
        app.text("Your last day to export is 22 March 2027")
    ).toBeVisible();

    await app.tap(/Export or import/);
    await Promise.all([app.page.waitForEvent("download"), app.tap("Export")]);

    await app.returnAt("2027-03-23T00:01");
    await expect(app.button("About Pro")).toBeVisible();
    await expect(app.button("Export")).toBeHidden();

    await app.reopen();
    await app.tap("History");
    await app.tap("Search");
    await expect(app.text(NOTE)).toBeVisible();
});

test("Pro ends while the app stays open", async ({ app }) => {
    await app.open({ standIns: { paidUntil: "2027-02-01T17:00:00.000Z" } });
    await app.tap("Settings");
    await expect(app.text("Paid until 1 February 2027")).toBeVisible();
    await app.returnAt("2027-02-01T11:59:58");
    await expect(app.text("Pro has ended")).toBeVisible();
});

test("the support draft holds only what was typed, which is kept until it is sent", async ({
    app,
    page,
}) => {
    const message = "Reminders come late & twice?";
    const openForm = async () => {
        await app.tap("Settings");
        await app.tap("Priority support");
    };
    await app.open({
        rows,
        standIns: { subscription: "pro", canOpenLinks: false },
    });
    await page.setViewportSize({ width: 320, height: 568 });
    await openForm();
    await app.tap("Open mail draft");
    await expect(app.text("Write a few words first.")).toBeInViewport();

    await app.choose("Problem");
    await app.field("Message").fill(message);
    await app.expectAccessible();
    await app.tap("Open mail draft");
    await expect(app.text(fakePublisher.supportEmail)).toBeVisible();

    await app.set("canOpenLinks", true);
    await app.reopen();
    await openForm();
    await app.tap("Open mail draft");
    await app.tap("I sent it");
    const { body, ...envelope } = await app.get("lastMail");
    expect(envelope).toEqual({
        to: fakePublisher.supportEmail,
        subject: "Moonpond Pro support: Problem",
    });
    expect(body.split("\n\n")).toEqual([
        message,
        expect.stringMatching(/^Moonpond [\d.]+, web [\d.]+$/),
    ]);

    await app.tap("Priority support");
    await expect(app.field("Message")).toHaveValue("");
});
