// Exports the iOS and Android bundles, and fails if one holds any tooling.
import { execSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { FAKE_RELEASE_ENV } from "@/test/fakes/fakePublisher";

const TOOLING = /^\/?(dev|test|bench)\//;

execSync("npx expo export --source-maps", {
    stdio: "inherit",
    env: { ...process.env, ...FAKE_RELEASE_ENV },
});

for (const platform of ["ios", "android"]) {
    const folder = path.join("dist/_expo/static/js", platform);
    const map = readdirSync(folder).find(file => file.endsWith(".map"));
    if (!map) throw new Error(`${platform}: no source map`);

    const { sources } = JSON.parse(
        readFileSync(path.join(folder, map), "utf8")
    ) as { sources: string[] };
    if (!sources.includes("/App.tsx"))
        throw new Error(`${platform}: unexpected source paths`);
    const leaked = sources.filter(source => TOOLING.test(source));
    if (leaked.length > 0)
        throw new Error(`${platform} holds ${leaked.join(", ")}`);
    console.log(
        `${platform}: ${sources.length} modules, none from dev/, test/ or bench/`
    );
}
