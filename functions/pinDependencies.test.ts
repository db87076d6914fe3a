import { execFileSync } from "node:child_process";
import {
    cpSync,
    mkdtempSync,
    readFileSync,
    rmSync,
    writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const LOCK = "package-lock.json";
const MANIFEST = "functions/package.json";
const SCRIPT = "functions/pinDependencies.mjs";
let project;

const inProject = file => path.join(project, file);
const read = file => JSON.parse(readFileSync(inProject(file), "utf8"));
const pin = () =>
    execFileSync(process.execPath, [inProject(SCRIPT)], { stdio: "pipe" });

beforeEach(() => {
    project = mkdtempSync(path.join(tmpdir(), "moonpond-project-"));
    for (const file of [LOCK, MANIFEST, SCRIPT]) cpSync(file, inProject(file));
});
afterEach(() => rmSync(project, { recursive: true }));

it("pins the server's packages, and only those, as the project has locked them", () => {
    pin();

    const tested = read(LOCK).packages;
    const { "": server, ...pinned } = read(`functions/${LOCK}`).packages;
    expect(server.dependencies).toEqual(read(MANIFEST).dependencies);
    for (const name of Object.keys(server.dependencies))
        expect(pinned).toHaveProperty([`node_modules/${name}`]);
    expect(pinned).not.toHaveProperty(["node_modules/react-native"]);
    for (const [place, { version, integrity }] of Object.entries(pinned))
        expect(tested[`functions/${place}`] ?? tested[place]).toMatchObject({
            version,
            integrity,
        });
});

it("fails if the server asks for a version that the project has not locked", () => {
    const manifest = read(MANIFEST);
    manifest.dependencies.openai = "^5.0.0";
    writeFileSync(inProject(MANIFEST), JSON.stringify(manifest));

    expect(pin).toThrow("ENOTCACHED");
});
