import type { Page } from "@playwright/test";
import { doubleTap } from "@/constants/layout";

/**
 * Playwright can click one spot twice faster than a person who means two taps,
 * and the app would take that for a double tap. So when the pointer aims again
 * just after a click, that spot is covered for a moment, which makes Playwright
 * wait. A double click aims only once, so both its halves reach the app.
 */
export function separateTaps(page: Page) {
    return page.addInitScript(({ milliseconds, radius }) => {
        let last: { x: number; y: number; timeStamp: number } | undefined;
        addEventListener(
            "click",
            ({ x, y, timeStamp, target }) => {
                // A click from a key or a script has no position, and one on a
                // cover never reaches the app.
                if (x && !(target as Element).matches(".tap-cover"))
                    last = { x, y, timeStamp };
            },
            true
        );
        addEventListener(
            "pointermove",
            ({ timeStamp }) => {
                if (!last) return;
                // By the event's own time, as the app counts. A busy page gets it late.
                const wait = last.timeStamp + milliseconds - timeStamp;
                if (wait <= 0) return;
                const cover = document.createElement("div");
                cover.className = "tap-cover";
                cover.style.cssText = `position: fixed; z-index: 99999; left: ${last.x - radius}px; top: ${last.y - radius}px; padding: ${radius}px`;
                document.body.append(cover);
                setTimeout(() => cover.remove(), Math.max(wait, 50));
            },
            true
        );
    }, doubleTap);
}
