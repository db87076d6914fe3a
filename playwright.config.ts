import { defineConfig } from "@playwright/test";
import { availableParallelism } from "node:os";
import { LAUNCH_OPTIONS, PHONE } from "@/test/e2e/support/browser";
import { WEB_URL } from "@/test/e2e/support/webBuild";

export default defineConfig({
    testDir: "test/e2e",
    testMatch: "*.spec.ts",
    fullyParallel: true,
    forbidOnly: true,
    // A test that needs its retry is reported as flaky.
    retries: process.env.CI ? 1 : 0,
    workers: availableParallelism() > 3 ? 3 : 2,
    timeout: 120_000,
    expect: { timeout: 20_000 },
    reporter: "list",
    webServer: { command: "npx tsx dev/scripts/serve.ts", url: WEB_URL },
    use: {
        ...PHONE,
        actionTimeout: 30_000,
        contextOptions: { reducedMotion: "reduce" },
        launchOptions: LAUNCH_OPTIONS,
        screenshot: "only-on-failure",
    },
});
