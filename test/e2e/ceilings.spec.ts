import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { HOST, PORTS, PROJECT_ID } from "@/dev/emulators/addresses";
import { CONSENTED, openChat, say } from "./support/coach";
import { expect, test } from "./support/test";

// No other test uses this day, so its free total can be filled.
const DAY = "2027-07-07";

async function fillFreeTotal() {
    const emulator = await initializeTestEnvironment({
        projectId: PROJECT_ID,
        firestore: { host: HOST, port: PORTS.firestore },
    });
    await emulator.withSecurityRulesDisabled(server =>
        server
            .firestore()
            .doc(`freeUsage/${DAY}/shards/0`)
            .set({ tokens: 500_000_000 })
    );
    await emulator.cleanup();
}

test.use({ viewport: { width: 320, height: 568 } });

test("the shared ceiling says when it ends, keeps help in view and sells nothing", async ({
    app,
}) => {
    async function expectRefusal() {
        await expect(
            app.text("all free users share. It resets at 8:00 pm tomorrow.")
        ).toBeInViewport({ ratio: 1 });
        for (const name of ["Crisis help", "Breathe"])
            await expect(app.button(name)).toBeInViewport({ ratio: 1 });
        await expect(app.heading("Moonpond Pro")).toBeHidden();
    }

    await fillFreeTotal();
    // In New York, that UTC day began an hour ago.
    await app.open({ rows: CONSENTED, time: "2027-07-06T21:00" });
    await openChat(app);
    await say(app, "Hello");
    await expectRefusal();
    await app.tap("Back");

    await app.goTo("Journal");
    await app.tap("Write");
    await app.field("Entry").fill("A long day. ".repeat(40));
    await app.tap("Get insight");
    await expectRefusal();
});
