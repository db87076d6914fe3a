import {
    assertFails,
    initializeTestEnvironment,
} from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { HOST, PORTS, PROJECT_ID } from "@/dev/emulators/addresses";

const OWNER = "owner";
const PATHS = [
    `usage/${OWNER}_2027-01-21`,
    `usage/${OWNER}`,
    "freeUsage/2020-01-21",
    "freeUsage/2020-01-21/shards/0",
    `users/${OWNER}`,
    `users/${OWNER}/usage/2027-01-21`,
    `roles/${OWNER}`,
    "anything/else",
];
const SEEDED = { uid: OWNER, calls: 7 };
const PROMOTION = { uid: OWNER, calls: 0, isPro: true, role: "admin" };

let environment;
const asServer = work =>
    environment.withSecurityRulesDisabled(context => work(context.firestore()));

beforeAll(async () => {
    setLogLevel("silent");
    // The emulator has loaded the same rules file that a deploy uploads.
    environment = await initializeTestEnvironment({
        projectId: PROJECT_ID,
        firestore: { host: HOST, port: PORTS.firestore },
    });
    await asServer(db =>
        Promise.all(PATHS.map(path => db.doc(path).set(SEEDED)))
    );
});

afterAll(async () => {
    await asServer(db => Promise.all(PATHS.map(path => db.doc(path).delete())));
    await environment.cleanup();
});

describe.each([
    ["the owner", () => environment.authenticatedContext(OWNER)],
    [
        "the owner with Pro",
        () =>
            environment.authenticatedContext(OWNER, {
                proUntil: 9e15,
                purchaseHash: "x",
            }),
    ],
    ["a stranger", () => environment.authenticatedContext("stranger")],
    ["a signed-out client", () => environment.unauthenticatedContext()],
])("%s", (_, client) => {
    it.each(PATHS)("can neither read nor write %s", async path => {
        const db = client().firestore();
        const document = db.doc(path);

        await assertFails(document.get());
        await assertFails(document.parent.get());
        await assertFails(
            db
                .collectionGroup(document.parent.id)
                .where("uid", "==", OWNER)
                .get()
        );

        await assertFails(document.parent.add(PROMOTION));
        await assertFails(document.set(PROMOTION));
        await assertFails(document.update({ calls: 0 }));
        await assertFails(document.delete());
    });
});
