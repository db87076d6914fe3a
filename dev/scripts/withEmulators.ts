// Runs a command while the emulators are up:
//   node --import tsx dev/scripts/withEmulators.ts "jest --selectProjects emulator"
import { PORTS } from "@/dev/emulators/addresses";
import { spawnEmulators } from "@/dev/emulators/spawnEmulators";

const command = process.argv.slice(2).join(" ");
if (!command) {
    console.error("Name a command to run while the emulators are up.");
    process.exit(2);
}

const emulators = spawnEmulators(["emulators:exec", command], PORTS, {
    stdio: "inherit",
});

// Ctrl-C reaches the CLI too. Stay until it has stopped Java.
process.on("SIGINT", () => {});
process.on("SIGTERM", () => emulators.kill("SIGTERM"));
emulators.on("exit", code => process.exit(code ?? 1));
