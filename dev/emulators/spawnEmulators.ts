import { execFileSync, spawn, type SpawnOptions } from "node:child_process";
import { writeFileSync } from "node:fs";
import path from "node:path";
import which from "which";
import deployed from "@/firebase.json";
import { HOST, type Ports, PROJECT_ID } from "./addresses";

const CONFIG_FILE = "firebase.dev.json";
const FUNCTIONS_FOLDER = "dev/functions";

/** The last CLI that runs on Java 17. */
const PINNED_CLI = "firebase-tools@14.27.0";

/** firebase.json, with the dev functions and this run's ports. */
function writeConfig({ firestoreSocket, ...ports }: Ports) {
    const addresses = Object.fromEntries(
        Object.entries(ports).map(([name, port]) => [
            name,
            { host: HOST, port },
        ])
    );
    const config = {
        functions: {
            source: FUNCTIONS_FOLDER,
            runtime: deployed.functions.runtime,
        },
        firestore: deployed.firestore,
        emulators: {
            ...addresses,
            firestore: {
                ...addresses.firestore,
                websocketPort: firestoreSocket,
            },
            ui: { enabled: false },
        },
    };
    writeFileSync(CONFIG_FILE, JSON.stringify(config, null, 4));
}

/** Builds the dev functions, then runs a Firebase CLI `emulators:` command. */
export function spawnEmulators(
    command: string[],
    ports: Ports,
    options: SpawnOptions
) {
    execFileSync(process.execPath, [path.resolve("functions/build.mjs")], {
        cwd: FUNCTIONS_FOLDER,
        stdio: "pipe",
    });
    writeConfig(ports);

    const args = [
        ...command,
        `--config=${CONFIG_FILE}`,
        `--project=${PROJECT_ID}`,
        "--only=auth,firestore,functions",
    ];
    const env = {
        ...process.env,
        METADATA_SERVER_DETECTION: "none",
        NO_UPDATE_NOTIFIER: "1",
    };
    // An installed CLI comes first, since it already has its emulator files.
    const installed = which.sync("firebase", { nothrow: true });
    return installed
        ? spawn(installed, args, { ...options, env })
        : spawn("npx", ["--yes", PINNED_CLI, ...args], { ...options, env });
}
