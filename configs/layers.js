/** Top to bottom. A folder may import only from the rows below its own. */
const LAYERS = [
    ["app"],
    ["navigation"],
    ["screens"],
    ["components"],
    ["hooks"],
    ["actions", "stores"],
    ["database"],
    ["services"],
    ["domain"],
];

const TOOLING = ["dev", "test", "bench"];
const SHIPPED = [
    ...LAYERS.flat(),
    "data",
    "constants",
    "functions",
    "App.tsx",
    "index.ts",
];

const upward = LAYERS.slice(1).flatMap((target, row) =>
    LAYERS.slice(0, row + 1)
        .flat()
        .map(from => ({
            target,
            from,
            ...(from === "navigation" && { except: ["./routes.ts"] }),
            message: "Imports point down the layers: see docs/architecture.md.",
        }))
);

/** Zones for the `import/no-restricted-paths` lint rule. */
module.exports = [
    ...upward,
    { target: "actions", from: "stores", message: "Only hooks use stores." },
    {
        target: SHIPPED,
        from: TOOLING,
        message: "Shipped code imports nothing from dev/, test/ or bench/.",
    },
    {
        target: "functions",
        from: LAYERS.slice(0, -1).flat(),
        message: "The relay shares only domain/ with the app.",
    },
];
