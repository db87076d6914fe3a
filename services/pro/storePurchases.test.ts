// The rows here follow expo-iap's types and native source. They show how each
// answer is handled, not that a real store gives it.
import * as iap from "expo-iap";
import { Platform } from "react-native";
import { deviceNetwork } from "@/services/network/deviceNetwork";
import { storePurchases } from "./storePurchases";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("@/services/network/deviceNetwork", () => ({ deviceNetwork: {} }));
jest.mock("expo-iap", () => ({
    __esModule: true,
    // Each of the enum's values is its name in kebab case.
    ErrorCode: new Proxy(
        {},
        { get: (_, name) => name.replace(/\B[A-Z]/g, "-$&").toLowerCase() }
    ),
}));

const JUNE = "2027-06-01T00:00:00.000Z";
const JULY = "2027-07-01T00:00:00.000Z";

const iosProduct = (id, price) => ({
    id,
    platform: "ios",
    type: "subs",
    price,
    displayPrice: `£${price}`,
});
const playOffer = (token, price, phases) => ({
    offerTokenAndroid: token,
    price,
    displayPrice: `£${price}`,
    pricingPhasesAndroid: { pricingPhaseList: Array(phases).fill({}) },
});
const PRODUCTS = {
    ios: [iosProduct("m", 5), iosProduct("y", 40)],
    android: [
        {
            id: "y",
            platform: "android",
            type: "subs",
            displayPrice: "Free",
            subscriptionOffers: [
                playOffer("trial", 0, 2),
                playOffer("base", 40, 1),
            ],
        },
        {
            id: "m",
            platform: "android",
            type: "subs",
            displayPrice: "",
            subscriptionOffers: [],
        },
    ],
};

function setUp(os) {
    Platform.OS = os;
    deviceNetwork.isOnline = async () => true;
    const store = {
        active: [],
        history: [],
        onPurchase: new Set(),
        onError: new Set(),
    };
    const listenIn = listeners => listener => {
        listeners.add(listener);
        return { remove: () => listeners.delete(listener) };
    };
    Object.assign(iap, {
        initConnection: async () => true,
        fetchProducts: jest.fn(async () => PRODUCTS[os]),
        getActiveSubscriptions: jest.fn(async () => store.active),
        getAvailablePurchases: async () => store.history,
        finishTransaction: jest.fn(async () => {}),
        restorePurchases: jest.fn(async () => {}),
        requestPurchase: jest.fn(),
        purchaseUpdatedListener: listenIn(store.onPurchase),
        purchaseErrorListener: listenIn(store.onError),
    });
    function deliver(purchaseState) {
        const purchase = {
            productId: "y",
            purchaseToken: "token",
            purchaseState,
        };
        store.active = [
            { ...purchase, isActive: purchaseState === "purchased" },
        ];
        store.onPurchase.forEach(listener => listener(purchase));
    }
    function failSheet(code) {
        iap.requestPurchase.mockImplementation(async () => {
            store.onError.forEach(listener => listener({ code }));
            if (os === "ios") throw { code };
        });
    }
    return {
        store,
        deliver,
        failSheet,
        purchases: storePurchases({ monthly: "m", yearly: "y" }),
    };
}

describe("offerings", () => {
    it("gives Apple's prices, yearly first", async () => {
        expect(await setUp("ios").purchases.getOfferings()).toEqual([
            { id: "yearly", price: "£40", amount: 40 },
            { id: "monthly", price: "£5", amount: 5 },
        ]);
    });

    it("gives Play's base price, and skips its placeholder rows", async () => {
        expect(await setUp("android").purchases.getOfferings()).toMatchObject([
            { id: "yearly", price: "£40" },
        ]);
    });

    it("fails when nothing is on sale", async () => {
        const { purchases } = setUp("ios");
        iap.fetchProducts.mockResolvedValue([]);
        await expect(purchases.getOfferings()).rejects.toMatchObject({
            reason: "unreachable",
        });
    });
});

describe("buying", () => {
    it("buys the offer whose price was shown, and acknowledges it", async () => {
        const { purchases, deliver, store } = setUp("android");
        iap.requestPurchase.mockImplementation(async () =>
            deliver("purchased")
        );

        expect(await purchases.purchase("yearly")).toEqual({
            isPro: true,
            expiresAt: null,
            receipt: { platform: "android", token: "token" },
        });
        expect(iap.requestPurchase.mock.calls[0][0].request.google).toEqual({
            skus: ["y"],
            subscriptionOffers: [{ sku: "y", offerToken: "base" }],
        });
        expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
        expect([store.onPurchase.size, store.onError.size]).toEqual([1, 0]);
    });

    it("acknowledges a pending Play payment only once it goes through", async () => {
        const { purchases, deliver } = setUp("android");
        iap.requestPurchase.mockImplementation(async () => deliver("pending"));
        await expect(purchases.purchase("yearly")).rejects.toMatchObject({
            reason: "pending",
        });
        expect((await purchases.getEntitlement()).isPro).toBe(false);
        expect(iap.finishTransaction).not.toHaveBeenCalled();

        deliver("purchased");
        expect(iap.finishTransaction).toHaveBeenCalledTimes(1);
        expect((await purchases.getEntitlement()).isPro).toBe(true);
    });

    it.each([
        ["ios", "user-cancelled", "cancelled"],
        ["ios", "deferred-payment", "pending"],
        ["ios", "network-error", "unreachable"],
        ["android", "user-cancelled", "cancelled"],
        ["android", "service-disconnected", "unreachable"],
        ["android", "billing-unavailable", "notAllowed"],
        ["android", "developer-error", "failed"],
    ])("on %s reads %s as %s", async (os, code, reason) => {
        const { purchases, failSheet } = setUp(os);
        failSheet(code);
        await expect(purchases.purchase("yearly")).rejects.toMatchObject({
            reason,
        });
    });

    it("does not sell a second plan while Play holds a pending one", async () => {
        const { purchases, store } = setUp("android");
        store.history = [{ productId: "m", purchaseState: "pending" }];
        await expect(purchases.purchase("yearly")).rejects.toMatchObject({
            reason: "pending",
        });
        expect(iap.requestPurchase).not.toHaveBeenCalled();
    });

    it("gives Pro when Apple answers with the other plan, already owned", async () => {
        const { purchases, store } = setUp("ios");
        const owned = { productId: "y", purchaseState: "purchased" };
        store.active = [{ ...owned, isActive: true }];
        iap.requestPurchase.mockResolvedValue(owned);
        expect((await purchases.purchase("monthly")).isPro).toBe(true);
    });

    it("gives Pro when the connection drops just after paying", async () => {
        const { purchases, deliver } = setUp("android");
        iap.requestPurchase.mockImplementation(async () => {
            deliver("purchased");
            deviceNetwork.isOnline = async () => false;
        });
        expect((await purchases.purchase("yearly")).isPro).toBe(true);
    });

    it("restores what is already owned", async () => {
        const { purchases, failSheet, deliver } = setUp("android");
        deliver("purchased");
        failSheet("already-owned");
        expect((await purchases.purchase("yearly")).isPro).toBe(true);
    });
});

describe("the entitlement", () => {
    it("lasts through Apple's billing grace period", async () => {
        const { purchases, store } = setUp("ios");
        store.active = [
            {
                isActive: false,
                expirationDateIOS: Date.parse(JUNE),
                renewalInfoIOS: { gracePeriodExpirationDate: Date.parse(JULY) },
            },
        ];
        expect(await purchases.getEntitlement()).toMatchObject({
            isPro: true,
            expiresAt: JULY,
        });
    });

    it("ended on the day of a refund", async () => {
        const { purchases, store } = setUp("ios");
        store.history = [
            {
                productId: "y",
                expirationDateIOS: Date.parse(JULY),
                revocationDateIOS: Date.parse(JUNE),
            },
        ];
        expect(await purchases.getEntitlement()).toEqual({
            isPro: false,
            expiresAt: JUNE,
            receipt: null,
        });
    });

    it("is unknown, not lost, while the phone is offline", async () => {
        const { purchases } = setUp("ios");
        deviceNetwork.isOnline = async () => false;
        await expect(purchases.getEntitlement()).rejects.toMatchObject({
            reason: "unreachable",
        });
    });

    it("is unknown offline when Play's copy says active, as it would for ever", async () => {
        const { purchases, deliver } = setUp("android");
        deliver("purchased");
        deviceNetwork.isOnline = async () => false;
        for (const ask of [purchases.getEntitlement, purchases.restore])
            await expect(ask()).rejects.toMatchObject({
                reason: "unreachable",
            });
    });

    it("holds offline until Apple's own expiry", async () => {
        const { purchases, store } = setUp("ios");
        store.active = [
            { isActive: true, expirationDateIOS: Date.parse(JUNE) },
        ];
        deviceNetwork.isOnline = async () => false;
        expect(await purchases.getEntitlement()).toMatchObject({
            isPro: true,
            expiresAt: JUNE,
        });
    });

    it("is not allowed while Screen Time blocks purchases", async () => {
        const { purchases } = setUp("ios");
        iap.getActiveSubscriptions.mockRejectedValue({
            code: "iap-not-available",
        });
        await expect(purchases.getEntitlement()).rejects.toMatchObject({
            reason: "notAllowed",
        });
    });

    it("is unknown, not lost, when the query fails", async () => {
        const { purchases } = setUp("android");
        iap.getActiveSubscriptions.mockRejectedValue(new Error("no code"));
        await expect(purchases.getEntitlement()).rejects.toMatchObject({
            reason: "unreachable",
        });
    });

    it("acknowledges a purchase that was made just before the app was killed", async () => {
        const { purchases, store } = setUp("android");
        const purchase = {
            productId: "y",
            purchaseState: "purchased",
            isAcknowledgedAndroid: false,
        };
        store.history = [
            purchase,
            { ...purchase, isAcknowledgedAndroid: true },
        ];
        await purchases.getEntitlement();
        expect(iap.finishTransaction.mock.calls).toEqual([
            [{ purchase, isConsumable: false }],
        ]);
    });

    it("asks for the store's password only on Restore", async () => {
        const { purchases } = setUp("ios");
        await purchases.getEntitlement();
        expect(iap.restorePurchases).not.toHaveBeenCalled();
        await purchases.restore();
        expect(iap.restorePurchases).toHaveBeenCalledTimes(1);
    });
});

describe("a Restore whose password prompt is cancelled", () => {
    function setUpCancelled() {
        const ios = setUp("ios");
        iap.restorePurchases.mockRejectedValue({ code: "ERR_UNEXPECTED" });
        return ios;
    }

    it("still finds a subscription that the phone knows of", async () => {
        const { purchases, store } = setUpCancelled();
        store.active = [
            { isActive: true, expirationDateIOS: Date.parse(JUNE) },
        ];
        expect(await purchases.restore()).toMatchObject({
            isPro: true,
            expiresAt: JUNE,
        });
    });

    it.each([
        [true, "failed"],
        [false, "unreachable"],
    ])(
        "blames the connection only when offline (online: %s)",
        async (isOnline, reason) => {
            const { purchases } = setUpCancelled();
            deviceNetwork.isOnline = async () => isOnline;
            await expect(purchases.restore()).rejects.toMatchObject({ reason });
        }
    );
});
