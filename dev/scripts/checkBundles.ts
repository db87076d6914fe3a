// Exports the iOS and Android bundles, as a release would.
import { execSync } from "node:child_process";
import { FAKE_RELEASE_ENV } from "@/test/fakes/fakePublisher";

execSync("npx expo export", {
    stdio: "inherit",
    env: { ...process.env, ...FAKE_RELEASE_ENV },
});
