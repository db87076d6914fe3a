import { readdirSync, readFileSync } from "node:fs";
import { breathingSounds } from "./breathingSounds";
import { toWav } from "./wav";

const sounds = breathingSounds();
const peak = samples => Math.max(...samples.map(Math.abs));

/** The pitch in the half second from `second`, by counting crossings of zero. */
function pitchAt({ samples, rate }, second) {
    const part = samples.slice(second * rate, (second + 0.5) * rate);
    return part.filter((sample, index) => sample * part[index - 1] < 0).length;
}

test("the files that ship are what the script makes", () => {
    const names = Object.keys(sounds).map(name => `${name}.wav`);
    expect(readdirSync("assets/sounds").sort()).toEqual(names.sort());
    for (const [name, recording] of Object.entries(sounds)) {
        const file = readFileSync(`assets/sounds/${name}.wav`);
        expect([name, file.equals(toWav(recording))]).toEqual([name, true]);
    }
});

test.each([
    ["in-4", 4, 1],
    ["in-5", 5, 1],
    ["out-4", 4, -1],
    ["out-5", 5, -1],
    ["out-8", 8, -1],
])("%s lasts %i s, glides one way and has no click", (name, seconds, way) => {
    const { samples, rate } = sounds[name];
    const rise =
        pitchAt(sounds[name], seconds - 1) - pitchAt(sounds[name], 0.5);
    expect(samples.length).toBe(seconds * rate);
    expect(rise * way).toBeGreaterThan(60);
    expect(peak(samples.slice(0, 40))).toBeLessThan(0.01);
    expect(peak(samples.slice(-40))).toBeLessThan(0.01);
});

test("the rain is as loud across its join as in its middle", () => {
    const { samples, rate } = sounds.rain;
    const loudness = part => Math.hypot(...part);
    const join = [...samples.slice(-rate / 20), ...samples.slice(0, rate / 20)];
    const middle = samples.slice(rate, rate * 1.1);
    expect(loudness(join) / loudness(middle)).toBeCloseTo(1, 0.5);
});
