// Writes the breathing sounds into assets/sounds/. Every run gives the same files.
import { writeFileSync } from "node:fs";
import { breathingSounds } from "./sounds/breathingSounds";
import { toWav } from "./sounds/wav";

for (const [name, recording] of Object.entries(breathingSounds())) {
    const file = toWav(recording);
    writeFileSync(`assets/sounds/${name}.wav`, file);
    console.log(`${name}.wav: ${Math.round(file.length / 1000)} KB`);
}
