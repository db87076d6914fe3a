import { readSettings } from "@/database/repositories/settings";
import { StoreError } from "@/domain/pro/StoreError";
import { testContext } from "@/test/builders/context";
import { fakeAccount } from "@/test/fakes/fakeAccount";
import { fakePurchases } from "@/test/fakes/fakePurchases";
import { isPaymentPending } from "./pendingPayment";
import { buyPlan, checkPendingPayment, restorePurchases } from "./purchase";
import { readAccess } from "./readAccess";
import { checkEntitlement, syncSubscription } from "./subscription";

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

    it("stops showing the server the receipt of a store account that has left the phone", async () => {
        const context = await setUp();
        context.purchases.store.paidUntil = iso("2027-06-01T12:00");
        await syncSubscription(context);
        context.purchases.store.paidUntil = null;
        await syncSubscription(context);
        context.account.verified.length = 0;
        await syncSubscription(context);
        expect(context.account.verified).toEqual([]);
        expect(await statusOf(context)).toBe("lapsed");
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

    it("learns a renewal's expiry on return to the app, and then asks no more", async () => {
        const context = await subscribed();
        context.clock.set("2027-02-02T12:00");
        context.account.verifyPurchase = jest.fn(async () => ({
            isPro: true,
            expiresAt: iso("2027-02-28T12:00"),
        }));
        await checkEntitlement(context);
        await checkEntitlement(context);
        expect(context.account.verifyPurchase).toHaveBeenCalledTimes(1);
        expect((await readAccess(context)).paidThrough).toBe("2027-02-28");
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

describe("while Screen Time blocks purchases", () => {
    const RENEWED = { isPro: true, expiresAt: iso("2027-03-02T12:00") };
    const ENDED = { isPro: false, expiresAt: iso("2027-01-10T12:00") };

    async function blockedOn(day, verdict) {
        const context = await setUp();
        context.purchases.store.paidUntil = iso("2027-01-31T12:00");
        await syncSubscription(context);
        context.clock.set(`${day}T12:00`);
        context.purchases.getEntitlement = () =>
            Promise.reject(new StoreError("notAllowed"));
        context.account.verifyPurchase = jest.fn(async () => verdict);
        return context;
    }

    it.each([syncSubscription, checkEntitlement])(
        "%p follows a renewal through the server",
        async check => {
            const context = await blockedOn("2027-02-10", RENEWED);
            await check(context);
            expect(context.account.verifyPurchase.mock.calls).toEqual([
                [context.account.verified[0].receipt],
            ]);
            expect(await readAccess(context)).toMatchObject({
                status: "pro",
                paidThrough: "2027-03-02",
            });
        }
    );

    it("ends Pro on a refund, and then asks no more", async () => {
        const context = await blockedOn("2027-01-10", ENDED);
        await syncSubscription(context);
        await syncSubscription(context);
        expect(context.account.verifyPurchase).toHaveBeenCalledTimes(1);
        expect(await readAccess(context)).toMatchObject({
            status: "lapsed",
            endedOn: "2027-01-10",
        });
    });

    it("keeps the paid time when the server does not know the receipt", async () => {
        const context = await blockedOn("2027-01-10", NO);
        await syncSubscription(context);
        expect((await readAccess(context)).paidThrough).toBe("2027-01-31");
    });

    it("lets no slow answer undo a purchase made once it is lifted", async () => {
        const context = await blockedOn("2027-02-10", null);
        context.account.verifyPurchase
            .mockImplementation(never)
            .mockImplementationOnce(async () => {
                await buyPlan(context, "yearly");
                return ENDED;
            });
        await checkEntitlement(context);
        expect(await statusOf(context)).toBe("pro");
    });
});

describe("a pending payment", () => {
    let context;
    beforeEach(async () => {
        context = await setUp();
        context.purchases.store.answer = "pending";
        await buyPlan(context, "yearly");
    });

    it("is remembered until it is approved, and then the server is told", async () => {
        await syncSubscription(context);
        await checkPendingPayment(context);
        expect(await isPaymentPending(context)).toBe(true);

        context.purchases.store.paidUntil = iso("2028-01-01T12:00");
        await checkPendingPayment(context);
        expect(await statusOf(context)).toBe("pro");
        expect(await isPaymentPending(context)).toBe(false);
        expect(context.account.verified).toHaveLength(1);
    });

    it("is no longer waited for after three days", async () => {
        context.clock.set("2027-01-04T11:59");
        expect(await isPaymentPending(context)).toBe(true);
        context.clock.set("2027-01-04T12:00");
        expect(await isPaymentPending(context)).toBe(false);
    });
});
