import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";
import which from "which";
import { WEB_URL } from "./webBuild";

// The headless shell comes first: it has no toolbar to build for each test's window.
const executablePath =
    process.env.CHROMIUM_PATH ??
    ["chromium-headless-shell", "chromium", "chromium-browser", "google-chrome"]
        .map(name => which.sync(name, { nothrow: true }))
        .find(Boolean);
if (!executablePath)
    throw new Error("Put chromium on PATH, or set CHROMIUM_PATH.");

/** The system's Chromium, able to reach only this machine. */
export const LAUNCH_OPTIONS = {
    executablePath,
    args: [
        "--disable-gpu",
        "--disable-quic",
        "--no-first-run",
        "--disable-background-networking",
        "--disable-component-update",
        "--disable-sync",
        "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1",
    ],
} satisfies LaunchOptions;

export const PHONE = {
    baseURL: WEB_URL,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "America/New_York",
} satisfies BrowserContextOptions;
