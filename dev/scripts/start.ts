// `npm run dev`: the app in a browser, with the Firebase emulators behind it.
import { spawn } from "node:child_process";
import { parseArgs } from "node:util";
import { portsFrom } from "@/dev/emulators/addresses";
import { startEmulators } from "@/dev/emulators/startEmulators";

const { port } = parseArgs({
    options: { port: { type: "string", default: "8081" } },
}).values;

// Not the ports that the tests use, so that both can run at once.
const firstPort = process.env.EXPO_PUBLIC_EMULATOR_PORT || "29200";
const modelName = process.env.MODEL_BASE_URL ? process.env.MODEL_NAME : "";

function announce(news: string) {
    console.log(`
${news}

  A fresh install   http://localhost:${port}/
  Four months       http://localhost:${port}/?sample
  Ten years         http://localhost:${port}/?sample=decade
`);
}

function onFailure(reason: string) {
    announce(
        `The Firebase emulators are not running.\n${reason}\n\n` +
            "Moonpond works without them, with the coach offline."
    );
}

let stopEmulators = () => {};
try {
    stopEmulators = startEmulators(portsFrom(Number(firstPort)), {
        onReady: () =>
            announce(
                "The emulators are ready. Ctrl-C stops everything.\n" +
                    `The coach is answered by ${modelName || "a scripted stand-in"}.`
            ),
        onFailure,
    });
    announce("Starting Moonpond and the Firebase emulators.");
} catch (error) {
    onFailure(String(error));
}

const expo = spawn(
    process.execPath,
    [
        require.resolve("expo/bin/cli"),
        "start",
        "--web",
        "--localhost",
        "--port",
        port,
        "dev",
    ],
    {
        stdio: "inherit",
        env: {
            ...process.env,
            EXPO_PUBLIC_EMULATOR_PORT: firstPort,
            EXPO_PUBLIC_MODEL_NAME: modelName,
        },
    }
);

// In a terminal Expo reads Ctrl-C as a key and quits, and no signal is sent.
expo.on("exit", code => {
    process.exitCode = code ?? 0;
    stopEmulators();
});

for (const signal of ["SIGINT", "SIGTERM", "SIGHUP"] as const) {
    process.on(signal, () => {
        stopEmulators();
        expo.kill(signal);
    });
}
