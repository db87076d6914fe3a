import { deleteApp, initializeApp } from "firebase-admin/app";
import { getAuth } from "firebase-admin/auth";
import { AUTH_ORIGIN, PROJECT_ID } from "@/dev/emulators/addresses";
import { firebaseAccount } from "@/services/account/firebaseAccount";
import { fakeReceipt } from "@/test/fakes/fakeReceipt";
import { closeInstalls, newInstall } from "./install";

const admin = initializeApp({ projectId: PROJECT_ID });
afterAll(() => Promise.all([closeInstalls(), deleteApp(admin)]));
afterEach(() => jest.restoreAllMocks());

const exists = async uid =>
    (await getAuth().getUsers([{ uid }])).users.length > 0;
const claimsOf = async ({ backend }, refresh = false) =>
    (await backend.auth.currentUser.getIdTokenResult(refresh)).claims;

describe("signing in", () => {
    it("makes one account however many ask at once", async () => {
        const { account } = newInstall();
        const uids = await Promise.all([
            account.signIn(),
            account.signIn(),
            account.signIn(),
        ]);
        expect(new Set([...uids, await account.signIn()]).size).toBe(1);
    });

    it("starts afresh when the server has lost the account, and Pro comes back", async () => {
        const install = newInstall();
        const lost = await install.account.signIn();
        await getAuth().deleteUser(lost);
        const tokenExpired = Date.now() + 2 * 3_600_000;
        jest.spyOn(Date, "now").mockReturnValue(tokenExpired);

        expect(await install.account.signIn()).not.toBe(lost);
        await install.buyPro();
        expect(await claimsOf(install)).toHaveProperty("proUntil");
    });
});

describe("the Pro claim", () => {
    it("is in the very next token, for three days", async () => {
        const install = newInstall("2027-01-21T12:00Z");
        expect(await install.buyPro()).toEqual({
            isPro: true,
            expiresAt: "2027-02-20T12:00:00.000Z",
        });
        expect((await claimsOf(install)).proUntil).toBe(
            Date.parse("2027-01-24T12:00Z")
        );
    });

    const WISHES = {
        isPro: true,
        proUntil: 9e15,
        purchaseHash: "x",
        role: "admin",
    };

    async function expectNoPromotion(install) {
        const claims = Object.keys(await claimsOf(install, true));
        expect(claims.filter(name => name in WISHES)).toEqual([]);
    }

    it("cannot be asked for in a call", async () => {
        const install = newInstall();
        const answer = await install.account.verifyPurchase({
            platform: "ios",
            token: "pro",
            ...WISHES,
        });
        expect(answer.isPro).toBe(false);
        await expectNoPromotion(install);
    });

    it("cannot be written to one's own account", async () => {
        const install = newInstall();
        await install.account.signIn();
        const response = await fetch(
            `${AUTH_ORIGIN}/identitytoolkit.googleapis.com/v1/accounts:update?key=demo`,
            {
                method: "POST",
                headers: { "content-type": "application/json" },
                body: JSON.stringify({
                    idToken:
                        await install.backend.auth.currentUser.getIdToken(),
                    customAttributes: JSON.stringify(WISHES),
                }),
            }
        );
        expect((await response.json()).error.message).toBe(
            "INSUFFICIENT_PERMISSION"
        );
        await expectNoPromotion(install);
    });

    it("cannot be given to, or taken from, someone else", async () => {
        const [payer, free, stranger] = [
            newInstall(),
            newInstall(),
            newInstall(),
        ];
        await payer.buyPro();
        await stranger.account.verifyPurchase({
            ...fakeReceipt("id", "2030-01-01"),
            uid: await free.account.signIn(),
        });
        await stranger.account.verifyPurchase({
            platform: "ios",
            token: "bad",
            uid: await payer.account.signIn(),
        });

        await expectNoPromotion(free);
        expect(await claimsOf(payer, true)).toHaveProperty("proUntil");
    });

    it("is refused to a signed-out client", async () => {
        const call = newInstall().backend.callable("verifyPurchase");
        await expect(
            call(fakeReceipt("id", "2030-01-01"))
        ).rejects.toMatchObject({
            code: "functions/unauthenticated",
        });
    });

    it.each([
        ["nothing", null],
        ["an unknown store", { platform: "constructor", token: "x" }],
        ["an endless token", { platform: "ios", token: "x".repeat(20_001) }],
    ])("is refused for %s", async (_, receipt) => {
        await expect(
            newInstall().account.verifyPurchase(receipt)
        ).rejects.toMatchObject({
            code: "functions/invalid-argument",
        });
    });
});

describe("deleting the account", () => {
    it("removes it from the server, and the next sign-in is someone new", async () => {
        const { account } = newInstall();
        const old = await account.signIn();
        await account.delete();
        const fresh = await account.signIn();
        expect([await exists(old), await exists(fresh)]).toEqual([false, true]);
    });

    it("is finished at a later launch when it was asked for offline", async () => {
        const { account, backend, secrets } = newInstall();
        const old = await account.signIn();
        const offline = jest
            .spyOn(backend.auth.currentUser, "delete")
            .mockRejectedValue(new Error("offline"));

        await account.delete();
        await expect(account.signIn()).rejects.toThrow("offline");
        expect(await exists(old)).toBe(true);

        offline.mockRestore();
        expect(await firebaseAccount(backend, secrets).signIn()).not.toBe(old);
        expect(await exists(old)).toBe(false);
    });

    it("does not get stuck on an account that is already gone", async () => {
        const { account } = newInstall();
        const old = await account.signIn();
        await getAuth().deleteUser(old);
        await account.delete();
        expect(await account.signIn()).not.toBe(old);
    });
});
