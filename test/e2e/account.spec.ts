// These need the emulators.
import { AUTH_ORIGIN } from "@/dev/emulators/addresses";
import { expect, test } from "./support/test";

/** Waits for the app's next new account, and gives a way to ask the server about it. */
async function nextAccount(page) {
    const signUp = await page.waitForResponse(/accounts:signUp/, {
        timeout: 90_000,
    });
    const { idToken } = await signUp.json();
    return async () => {
        const lookup = await page.request.post(
            `${AUTH_ORIGIN}/identitytoolkit.googleapis.com/v1/accounts:lookup?key=demo`,
            { data: { idToken } }
        );
        const { users, error } = await lookup.json();
        if (error) return error.message;
        return users[0].customAttributes?.includes("proUntil") ? "Pro" : "free";
    };
}

async function deleteAllData(app) {
    await app.tap(/Delete all data/);
    await app.field("Type DELETE to confirm").fill("DELETE");
    await app.tap("Delete everything");
    await expect(app.button("I understand")).toBeVisible();
}

test("a purchase reaches the server, and Pro moves on when the account is deleted", async ({
    app,
    page,
}) => {
    const [first] = await Promise.all([nextAccount(page), app.open()]);
    expect(await first()).toBe("free");

    await app.tap("Settings");
    await app.tap(/Free plan/);
    await app.tap("Continue");
    await expect.poll(first, { timeout: 60_000 }).toBe("Pro");

    const [second] = await Promise.all([nextAccount(page), deleteAllData(app)]);
    expect(await first()).toBe("USER_NOT_FOUND");
    await expect.poll(second, { timeout: 60_000 }).toBe("Pro");
});

test("an account that could not be deleted offline is deleted at the next launch", async ({
    app,
    page,
}) => {
    const [account] = await Promise.all([nextAccount(page), app.open()]);
    await page.waitForFunction(() =>
        Object.keys(localStorage).some(key =>
            key.startsWith("firebase:authUser")
        )
    );

    await page.route(`${AUTH_ORIGIN}/**`, route => route.abort());
    await app.tap("Settings");
    await deleteAllData(app);
    expect(await account()).toBe("free");

    await page.unrouteAll();
    await page.reload();
    await expect.poll(account).toBe("USER_NOT_FOUND");
});
