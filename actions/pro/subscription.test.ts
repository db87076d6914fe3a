import { readSettings } from "../../database/repositories/settings";
import { testContext } from "../../test/builders/context";
import { fakeAccount } from "../../test/fakes/fakeAccount";
import { fakePurchases } from "../../test/fakes/fakePurchases";
import { readAccess } from "./readAccess";
import {
    buyPlan,
    checkEntitlement,
    restorePurchases,
    syncSubscription,
} from "./subscription";

async function setUp() {
    const context = await testContext("2027-01-01T12:00");
    return {
        ...context,
        purchases: fakePurchases(context.clock),
        account: fakeAccount(),
    };
}

const iso = time => new Date(time).toISOString();
const statusOf = async context => (await readAccess(context)).status;
const never = () => new Promise(() => {});
const NO = { isPro: false, expiresAt: null, receipt: null };

describe("buying", () => {
    it("gives Pro, and records it in Settings", async () => {
        const context = await setUp();
        await buyPlan(context, "monthly");
        expect(await readAccess(context)).toMatchObject({
            status: "pro",
            paidThrough: "2027-01-31",
        });
        expect(await readSettings(context.db)).toMatchObject({
            isPro: true,
            proExpiresAt: iso("2027-01-31T12:00"),
        });
    });

    it("shows the server the receipt", async () => {
        const context = await setUp();
        await buyPlan(context, "monthly");
        await new Promise(setImmediate);
        expect(context.account.verified).toHaveLength(1);
    });

    it("does not wait for a server that never answers", async () => {
        const context = await setUp();
        context.account.signIn = never;
        await buyPlan(context, "yearly");
        expect(await statusOf(context)).toBe("pro");
    });

    it("is not reported as failed when only the database fails", async () => {
        const context = await setUp();
        await context.db.close();
        await buyPlan(context, "yearly");
        expect(await statusOf(context)).toBe("pro");
    });

    it.each(["cancelled", "pending"])(
        "gives nothing, and is no failure, when %s",
        async outcome => {
            const context = await setUp();
            context.purchases.store.answer = outcome;
            expect(await buyPlan(context, "yearly")).toBe(outcome);
            expect(await statusOf(context)).toBe("free");
        }
    );

    it.each(["unreachable", "failed"])(
        "gives nothing, and says why, when %s",
        async reason => {
            const context = await setUp();
            context.purchases.store.answer = reason;
            await expect(buyPlan(context, "yearly")).rejects.toMatchObject({
                reason,
            });
            expect(await statusOf(context)).toBe("free");
        }
    );

    it("is not undone by a slow check that began before it", async () => {
        const context = await setUp();
        context.purchases.getEntitlement = () =>
            new Promise(resolve => setImmediate(() => resolve(NO)));
        await Promise.all([
            checkEntitlement(context),
            buyPlan(context, "yearly"),
        ]);
        expect(await statusOf(context)).toBe("pro");
    });
});

describe("restoring", () => {
    it("says whether there was anything to restore", async () => {
        const context = await setUp();
        expect(await restorePurchases(context)).toBe(false);
        context.purchases.store.paidUntil = iso("2027-06-01T12:00");
        expect(await restorePurchases(context)).toBe(true);
        expect(await statusOf(context)).toBe("pro");
    });
});

describe("at launch", () => {
    it("signs a free user in, and sends no receipt", async () => {
        const context = await setUp();
        await syncSubscription(context);
        expect((await readSettings(context.db)).userId).toBe("first-uid");
        expect(context.account.verified).toEqual([]);
    });

    it("keeps a payer Pro while Firebase is down", async () => {
        const context = await setUp();
        context.account.isReachable = false;
        context.purchases.store.paidUntil = iso("2027-06-01T12:00");
        await syncSubscription(context);
        expect(await statusOf(context)).toBe("pro");
    });

    it("keeps a payer Pro on the phone when the server says no", async () => {
        const context = await setUp();
        context.account.verifyPurchase = async () => NO;
        context.purchases.store.paidUntil = iso("2027-06-01T12:00");
        await syncSubscription(context);
        expect(await statusOf(context)).toBe("pro");
    });

    it("gives grace only while the store is unreachable", async () => {
        const context = await setUp();
        await buyPlan(context, "monthly");
        await syncSubscription(context);
        context.clock.set("2027-02-01T12:00");
        context.purchases.store.answer = "unreachable";
        await syncSubscription(context);
        expect(await statusOf(context)).toBe("grace");
        context.purchases.store.answer = "paid";
        await syncSubscription(context);
        expect(await statusOf(context)).toBe("lapsed");
    });

    it("moves the claim to a changed uid", async () => {
        const context = await setUp();
        context.purchases.store.paidUntil = iso("2027-06-01T12:00");
        await syncSubscription(context);
        context.account.uid = "second-uid";
        await syncSubscription(context);
        expect(context.account.verified.map(call => call.uid)).toEqual([
            "first-uid",
            "second-uid",
        ]);
        expect((await readSettings(context.db)).userId).toBe("second-uid");
    });

    it("mends a cache that cannot be read", async () => {
        const context = await setUp();
        context.secrets.values.set("entitlement", "{cut off");
        expect(await statusOf(context)).toBe("free");
        context.purchases.store.paidUntil = iso("2027-06-01T12:00");
        await syncSubscription(context);
        expect(await statusOf(context)).toBe("pro");
    });
});

describe("on Android", () => {
    const receipt = { platform: "android", token: "play-token" };

    async function subscribed() {
        const context = await setUp();
        context.purchases.getEntitlement = async () => ({
            isPro: true,
            expiresAt: null,
            receipt,
        });
        context.account.verifyPurchase = async () => ({
            isPro: true,
            expiresAt: iso("2027-01-31T12:00"),
        });
        await syncSubscription(context);
        return context;
    }

    it("takes the expiry from the server", async () => {
        expect((await readAccess(await subscribed())).paidThrough).toBe(
            "2027-01-31"
        );
    });

    it("asks the server, once, when a subscription that renewed unseen ended", async () => {
        const context = await subscribed();
        context.clock.set("2027-03-05T12:00");
        context.purchases.getEntitlement = async () => NO;
        context.account.verifyPurchase = jest.fn(async () => ({
            isPro: false,
            expiresAt: iso("2027-02-28T12:00"),
        }));
        await syncSubscription(context);
        await syncSubscription(context);
        expect(context.account.verifyPurchase.mock.calls).toEqual([[receipt]]);
        expect((await readAccess(context)).exportLastDay).toBe("2027-03-30");
    });
});
