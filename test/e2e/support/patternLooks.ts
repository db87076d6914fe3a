import type { Page } from "@playwright/test";

/** Counts, from now on, the reads of every check-in that are sent to SQLite. */
export async function watchPatternLooks(
    page: Page
): Promise<() => Promise<number>> {
    const tally = await page.evaluateHandle(() => {
        const seen = { looks: 0 };
        Worker.prototype.postMessage = new Proxy(Worker.prototype.postMessage, {
            apply(post, worker, message) {
                const sql = String(message[0]?.data?.source);
                if (/json_array\([^]*from "mood_entries"$/.test(sql))
                    seen.looks++;
                return Reflect.apply(post, worker, message);
            },
        });
        return seen;
    });
    return () => tally.evaluate(seen => seen.looks);
}
