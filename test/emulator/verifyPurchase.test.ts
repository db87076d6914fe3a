import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import * as logger from "firebase-functions/logger";
import { randomUUID } from "node:crypto";
import { PROJECT_ID } from "@/dev/emulators/addresses";
import { MS_PER_DAY } from "@/domain/dates/localDate";
import { callerOf } from "@/functions/src/caller";
import { configuredStores } from "@/functions/src/pro/configuredStores";
import { createVerifyPurchase } from "@/functions/src/pro/verifyPurchase";
import { appleSigner, jwsPart } from "@/test/fakes/appleSigner";
import { fakeReceipt } from "@/test/fakes/fakeReceipt";
import {
    APP_ID,
    applePath,
    localStores,
    playPath,
    PRODUCT_ID,
} from "@/test/fakes/localStores";

jest.mock("firebase-functions/logger");

const NOW = new Date("2027-01-21T12:00Z");
const inDays = days => NOW.getTime() + days * MS_PER_DAY;
const isoInDays = days => new Date(inDays(days)).toISOString();
const host = { now: () => NOW, signingKey: () => "test key", secrets: [] };

const admin = initializeApp({ projectId: PROJECT_ID });
let local;
beforeAll(async () => void (local = await localStores()));
afterAll(() => Promise.all([local.close(), deleteApp(admin)]));

const newUser = async () => (await getAuth().createUser({})).uid;
const claimsOf = async uid => (await getAuth().getUser(uid)).customClaims ?? {};
const isPro = async (uid, now = NOW) =>
    callerOf({ auth: { uid, token: await claimsOf(uid) } }, now).pro !== null;
const verify = (uid, data, stores = local.stores) =>
    createVerifyPurchase(host, stores).run({ auth: { uid, token: {} }, data });

/** A purchase that Apple knows. `since` is what changed after the receipt was saved. */
function apple({
    status = 1,
    bought = {},
    since = {},
    renewal = {},
    sign,
    http = 200,
} = {}) {
    const id = randomUUID();
    const transaction = {
        transactionId: id,
        originalTransactionId: id,
        bundleId: APP_ID,
        productId: PRODUCT_ID,
        environment: "Production",
        signedDate: inDays(-1),
        expiresDate: inDays(20),
        ...bought,
    };
    const { environment, signedDate } = transaction;
    const latest = {
        status,
        signedTransactionInfo: local.signer.sign({ ...transaction, ...since }),
        signedRenewalInfo: local.signer.sign({
            environment,
            signedDate,
            ...renewal,
        }),
    };
    local.answers.set(applePath(environment, id), [
        http,
        { data: [{ lastTransactions: [latest] }] },
    ]);
    return { platform: "ios", token: (sign ?? local.signer.sign)(transaction) };
}

function play({
    state = "ACTIVE",
    days = 20,
    productId = PRODUCT_ID,
    app = APP_ID,
    http = 200,
} = {}) {
    const token = randomUUID();
    local.answers.set(playPath(app, token), [
        http,
        {
            subscriptionState: `SUBSCRIPTION_STATE_${state}`,
            lineItems: [{ productId, expiryTime: isoInDays(days) }],
        },
    ]);
    return { platform: "android", token };
}

const unsigned = payload =>
    `${jwsPart({ alg: "none", x5c: local.signer.x5c })}.${jwsPart(payload)}.`;
function edited(payload) {
    const [header, , signature] = local.signer.sign(payload).split(".");
    return [
        header,
        jwsPart({ ...payload, expiresDate: inDays(999) }),
        signature,
    ].join(".");
}

describe("gives Pro for", () => {
    it.each([
        ["Apple: a good purchase", () => apple()],
        [
            "Apple: App Review's sandbox purchase",
            () => apple({ bought: { environment: "Sandbox" } }),
        ],
        [
            "Apple: cancelled with time left",
            () => apple({ renewal: { autoRenewStatus: 0 } }),
        ],
        [
            "Apple: an old receipt that has since renewed",
            () =>
                apple({
                    bought: { expiresDate: inDays(-10) },
                    since: { expiresDate: inDays(20) },
                }),
        ],
        [
            "Apple: the billing grace period",
            () =>
                apple({
                    status: 4,
                    bought: { expiresDate: inDays(-1) },
                    renewal: { gracePeriodExpiresDate: inDays(20) },
                }),
        ],
        ["Play: a good purchase", () => play()],
        ["Play: cancelled with time left", () => play({ state: "CANCELED" })],
        ["Play: the grace period", () => play({ state: "IN_GRACE_PERIOD" })],
    ])("%s", async (_, receipt) => {
        const uid = await newUser();
        expect(await verify(uid, receipt())).toEqual({
            isPro: true,
            expiresAt: isoInDays(20),
        });
        expect(await isPro(uid)).toBe(true);
    });
});

describe("gives no Pro, and ends an earlier claim, for", () => {
    it.each([
        [
            "Apple: expired",
            () => apple({ status: 2, bought: { expiresDate: inDays(-1) } }),
        ],
        [
            "Apple: called active past its expiry",
            () => apple({ bought: { expiresDate: inDays(-1) } }),
        ],
        ["Apple: in billing retry", () => apple({ status: 3 })],
        [
            "Apple: refunded since",
            () => apple({ status: 5, since: { revocationDate: inDays(-1) } }),
        ],
        [
            "Apple: another app's",
            () => apple({ bought: { bundleId: "app.other" } }),
        ],
        [
            "Apple: another product",
            () => apple({ bought: { productId: "tip.jar" } }),
        ],
        [
            "Apple: a transaction that it does not know",
            () =>
                apple({
                    sign: sent =>
                        local.signer.sign({ ...sent, transactionId: "0" }),
                }),
        ],
        ["Play: made up", () => ({ platform: "android", token: "made-up" })],
        ["Play: expired", () => play({ state: "EXPIRED", days: -1 })],
        ["Play: long expired", () => play({ http: 410 })],
        ["Play: refunded", () => play({ state: "EXPIRED" })],
        [
            "Play: cancelled with no time left",
            () => play({ state: "CANCELED", days: -1 }),
        ],
        ["Play: pending", () => play({ state: "PENDING" })],
        ["Play: paused", () => play({ state: "PAUSED" })],
        ["Play: on hold", () => play({ state: "ON_HOLD" })],
        ["Play: another app's", () => play({ app: "app.other" })],
        ["Play: another product", () => play({ productId: "tip.jar" })],
    ])("%s", async (_, receipt) => {
        const uid = await newUser();
        await verify(uid, play());
        expect((await verify(uid, receipt())).isPro).toBe(false);
        expect(await claimsOf(uid)).toEqual({});
    });
});

describe("neither grants nor clears Pro, and logs only a status, for", () => {
    async function expectCannotTell(receipt, status, stores?) {
        const [payer, stranger] = [await newUser(), await newUser()];
        await verify(payer, apple());
        logger.warn.mockClear();

        for (const uid of [payer, stranger])
            await expect(verify(uid, receipt, stores)).rejects.toMatchObject({
                code: "unavailable",
            });

        expect(await isPro(payer)).toBe(true);
        expect(await isPro(stranger)).toBe(false);
        expect(logger.warn).toHaveBeenLastCalledWith(
            "A purchase could not be checked",
            { platform: receipt.platform, status }
        );
    }

    it.each([
        ["Apple: a refused key", 401, () => apple({ http: 401 })],
        ["Apple: an outage", 500, () => apple({ http: 500 })],
        [
            "Apple: a root certificate that the server lacks",
            1,
            () => apple({ sign: appleSigner().sign }),
        ],
        ["Apple: edited after signing", 1, () => apple({ sign: edited })],
        ["Apple: unsigned", 1, () => apple({ sign: unsigned })],
        [
            "Apple: unsigned, from Xcode",
            1,
            () => apple({ sign: unsigned, bought: { environment: "Xcode" } }),
        ],
        [
            "Apple: the emulators' fake receipt",
            1,
            () => fakeReceipt("id", isoInDays(20)),
        ],
        ["Play: no access", 403, () => play({ http: 403 })],
        ["Play: an outage", 503, () => play({ http: 503 })],
    ])("%s (%i)", (_, status, receipt) => expectCannotTell(receipt(), status));

    it("Apple: an expired root certificate (6)", async () => {
        const signer = appleSigner({ rootExpiry: "260101000000Z" });
        const { stores, close } = await localStores(signer);
        await expectCannotTell(apple({ sign: signer.sign }), 6, stores).finally(
            close
        );
    });
});

it.each([
    ["Apple", apple, { PRO_PRODUCT_IDS: PRODUCT_ID, APPLE_BUNDLE_ID: APP_ID }],
    ["Play", play, { PRO_PRODUCT_IDS: " ", PLAY_PACKAGE_NAME: APP_ID }],
])("refuses while %s's settings are incomplete", async (_, receipt, env) => {
    const uid = await newUser();
    await expect(
        verify(uid, receipt(), configuredStores(env))
    ).rejects.toMatchObject({
        code: "failed-precondition",
    });
    expect(await isPro(uid)).toBe(false);
});

it("says when a subscription ended", async () => {
    expect(
        await verify(await newUser(), play({ state: "EXPIRED", days: -4 }))
    ).toEqual({
        isPro: false,
        expiresAt: isoInDays(-4),
    });
});

it("lets the claim run out after three days", async () => {
    const uid = await newUser();
    await verify(uid, apple());
    expect(await isPro(uid, new Date(inDays(3) - 1))).toBe(true);
    expect(await isPro(uid, new Date(inDays(3)))).toBe(false);
});

it("gives every phone that shares a purchase the same hash, and keeps no token", async () => {
    const [first, second, other, receipt] = [
        await newUser(),
        await newUser(),
        await newUser(),
        play(),
    ];
    await verify(first, receipt);
    await verify(second, receipt);
    await verify(other, play());

    expect(await claimsOf(second)).toEqual(await claimsOf(first));
    expect(await claimsOf(other)).not.toEqual(await claimsOf(first));
    expect(JSON.stringify(await claimsOf(first))).not.toContain(receipt.token);
});
