import type { Page } from "@playwright/test";

/** Runs in the page: SQLite never gets the first commit from `written` on. */
function withholdCommit(written: string) {
    let hasWritten = false;
    Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
        apply(post, worker, message) {
            const sql = String(message[0]?.data?.source);
            hasWritten ||= sql.includes(written);
            const isDue = hasWritten && /commit$/i.test(sql);
            if (isDue && !sessionStorage.withheld) sessionStorage.withheld = 1;
            else Reflect.apply(post, worker, message);
        },
    });
}

/** Kills and reopens the app once `act` has run SQL with `written` in it, but before that is committed. */
export async function killMidway(
    page: Page,
    written: string,
    act: () => Promise<unknown>
) {
    await page.addInitScript(withholdCommit, written);
    await page.evaluate(withholdCommit, written);
    await act();
    await page.waitForFunction(() => sessionStorage.withheld);
    await page.reload();
}
