import { test as base, expect } from "@playwright/test";
import { AppDriver } from "./AppDriver";

/** The browser's own report of a request that a test made fail. */
const NETWORK_NOISE = /^Failed to load resource/;

/** Playwright's `test` with the app's driver. A test fails unless the console stays silent. */
export const test = base.extend<{ app: AppDriver }>({
    async app({ page }, provide) {
        const complaints = [];
        page.on("pageerror", error => complaints.push(error.message));
        page.on("console", message => {
            const isComplaint = ["error", "warning"].includes(message.type());
            if (isComplaint && !NETWORK_NOISE.test(message.text()))
                complaints.push(message.text());
        });
        await provide(new AppDriver(page));
        expect(complaints).toEqual([]);
    },
});

export { expect };
