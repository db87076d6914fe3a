import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import { LAUNCH_OPTIONS, PHONE } from "@/test/e2e/support/browser";
import { WEB_URL } from "@/test/e2e/support/webBuild";

/** A test's page lives for seconds, too briefly to repay optimising its code or collecting its garbage. */
const SHORT_LIVED_PAGE =
    "--no-maglev --no-turbofan --liftoff-only --min-semi-space-size=64 --initial-heap-size=256 --single-threaded-gc";

export default defineConfig({
    testDir: "test/e2e",
    testMatch: "*.spec.ts",
    fullyParallel: true,
    forbidOnly: true,
    // A test that needs its retry is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    workers: Math.min(availableParallelism(), 6),
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: "list",
    webServer: { command: "npx tsx dev/scripts/serve.ts", url: WEB_URL },
    use: {
        ...PHONE,
        actionTimeout: 30_000,
        contextOptions: { reducedMotion: "reduce" },
        launchOptions: {
            ...LAUNCH_OPTIONS,
            args: [...LAUNCH_OPTIONS.args, `--js-flags=${SHORT_LIVED_PAGE}`],
        },
        screenshot: "only-on-failure",
    },
});
