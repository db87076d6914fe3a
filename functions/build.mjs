// Bundles src/index.ts of the working directory into lib/. A deploy uploads
// only functions/, so the code shared from domain/ has to go into the bundle.
import { build } from "esbuild";
import { readFileSync } from "node:fs";

const { dependencies } = JSON.parse(
    readFileSync(new URL("package.json", import.meta.url), "utf8")
);

await build({
    entryPoints: ["src/index.ts"],
    outfile: "lib/index.js",
    bundle: true,
    platform: "node",
    target: "node20",
    external: Object.keys(dependencies),
    logLevel: "warning",
});
