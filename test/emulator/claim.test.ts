import { closeInstalls, newInstall } from "./install";

afterAll(closeInstalls);

const claimsOf = async ({ backend }) =>
    (await backend.auth.currentUser.getIdTokenResult()).claims;

it("puts Pro into the token for three days", async () => {
    const install = newInstall("2027-01-21T12:00Z");
    expect(await install.buyPro()).toEqual({
        isPro: true,
        expiresAt: "2027-02-20T12:00:00.000Z",
    });
    expect((await claimsOf(install)).proUntil).toBe(
        Date.parse("2027-01-24T12:00Z")
    );
});
