import { stripVTControlCharacters } from "node:util";
import type { Ports } from "./addresses";
import { spawnEmulators } from "./spawnEmulators";

type Listeners = { onReady(): void; onFailure(reason: string): void };

const READY = "All emulators ready";
/** The line that the functions SDK logs for every call. */
const ROUTINE = /^.*Callable request verification passed.*\n?/gm;

/** The CLI ends a failed start with "Error: …". */
function reasonIn(output: string): string {
    const text = stripVTControlCharacters(output);
    return text.slice(Math.max(0, text.lastIndexOf("Error:"))).trim();
}

/** Starts the emulators, quietly unless they fail. Returns the way to stop them. */
export function startEmulators(
    ports: Ports,
    { onReady, onFailure }: Listeners
): () => void {
    // In a process group of its own the CLI hears exactly one signal, ours. A
    // second one would make it quit at once and leave Java running.
    const cli = spawnEmulators(
        ["emulators:start", "--log-verbosity=QUIET"],
        ports,
        {
            detached: true,
            stdio: ["ignore", "pipe", "pipe"],
        }
    );
    let state: "starting" | "ready" | "ended" = "starting";
    let output = "";

    function onOutput(chunk: Buffer) {
        if (state === "ready")
            process.stdout.write(chunk.toString().replace(ROUTINE, ""));
        if (state !== "starting") return;
        output += chunk.toString();
        if (!output.includes(READY)) return;
        state = "ready";
        output = "They stopped unexpectedly.";
        onReady();
    }

    function onEnd(reason: string) {
        if (state !== "ended") onFailure(reason);
        state = "ended";
    }

    cli.stdout?.on("data", onOutput);
    cli.stderr?.on("data", onOutput);
    cli.on("error", error => onEnd(error.message));
    cli.on("close", () => onEnd(reasonIn(output)));

    return () => {
        if (state !== "ended" && cli.pid && cli.exitCode === null)
            process.kill(-cli.pid, "SIGINT");
        state = "ended";
    };
}
