import { execFileSync } from "node:child_process";
import path from "node:path";
import { FAKE_RELEASE_ENV } from "@/test/fakes/fakePublisher";

const PRINT_BLOCK_LIST = `JSON.stringify(require("./metro.config").resolver.blockList.map(each => each.source))`;

it("hides the tooling, and nothing that ships, from the phones' bundler", () => {
    const printed = execFileSync(process.execPath, ["-p", PRINT_BLOCK_LIST], {
        env: { ...process.env, ...FAKE_RELEASE_ENV },
        encoding: "utf8",
    });
    const isHidden = file =>
        JSON.parse(printed).some(source =>
            new RegExp(source).test(path.resolve(file))
        );

    const tooling = [
        "dev/index.tsx",
        "test/fakes/fakePublisher.ts",
        "bench/run.ts",
    ];
    const shipped = [
        "App.tsx",
        "services/files/deviceFiles.ts",
        "node_modules/library/dev/index.js",
    ];
    expect([...tooling, ...shipped].filter(isHidden)).toEqual(tooling);
});
