import { RHYTHMS, toneFor } from "@/domain/tools/breathing";
import type { Recording } from "./wav";

const TURN = 2 * Math.PI;

/** Middle C and the G above it. A phone's speaker carries little that is lower. */
const PITCHES = { in: [262, 392], out: [392, 262] } as const;
const HARMONIC_GAINS = [1, 0.35, 0.1];
/** The lowest rate that both platforms are sure to play. A tone ends at 1,176 Hz. */
const TONE_RATE = 8000;

const RAIN_RATE = 16_000;
/** No breath is this long, so the loop does not fall into step with one. */
const RAIN_SECONDS = 13;
const DROPS_A_SECOND = 200;

type Glide = {
    start: number;
    seconds: number;
    from: number;
    to: number;
    /** The loudness at each share of the way through. */
    gainAt: (share: number) => number;
};

/** What runs past the end comes in at the start, so a loop has no join. */
function addGlide({ samples, rate }: Recording, glide: Glide) {
    const { start, seconds, from, to, gainAt } = glide;
    const length = Math.round(seconds * rate);
    for (let step = 0, angle = 0; step < length; step++) {
        angle += (TURN * from * (to / from) ** (step / length)) / rate;
        samples[(start + step) % samples.length]! +=
            gainAt(step / length) * Math.sin(angle);
    }
}

/** It is heard from the first tenth of the phase and fades through the last third. */
function swell(share: number) {
    const edge = Math.min(1, share / 0.12, (1 - share) / 0.35);
    return Math.sin((Math.PI / 2) * edge) ** 2;
}

function tone(phase: "in" | "out", seconds: number): Recording {
    const [from, to] = PITCHES[phase];
    const recording: Recording = {
        samples: new Float32Array(seconds * TONE_RATE),
        rate: TONE_RATE,
        bits: 16,
    };
    HARMONIC_GAINS.forEach((gain, index) =>
        addGlide(recording, {
            start: 0,
            seconds,
            from: from * (index + 1),
            to: to * (index + 1),
            gainAt: share => gain * swell(share),
        })
    );
    return recording;
}

/** Goes round twice, so that the filter starts in the state in which it ends. */
function lowPass(samples: Float32Array, hertz: number): Float32Array {
    const share = 1 - Math.exp((-TURN * hertz) / RAIN_RATE);
    let level = 0;
    const follow = (sample: number) => (level += share * (sample - level));
    samples.forEach(follow);
    return samples.map(follow);
}

/** A bed of soft noise with drops on it. It is noise itself, so it hides the hiss of 8 bits. */
function rain(): Recording {
    let seed = 1;
    const random = () =>
        (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
    const length = RAIN_SECONDS * RAIN_RATE;
    const noise = Float32Array.from({ length }, () => 2 * random() - 1);
    const soft = lowPass(lowPass(noise, 2600), 2600);
    const rumble = lowPass(soft, 300);
    const recording: Recording = {
        samples: soft.map((sample, index) => (sample - rumble[index]!) / 2),
        rate: RAIN_RATE,
        bits: 8,
    };
    for (let drop = 0; drop < RAIN_SECONDS * DROPS_A_SECOND; drop++) {
        const from = 1200 * 4 ** random();
        const gain = 0.3 * random() ** 3;
        addGlide(recording, {
            start: Math.floor(random() * length),
            seconds: 0.004 + 0.008 * random(),
            from,
            to: from * 1.4,
            gainAt: share =>
                gain * Math.min(1, share * 25) * Math.exp(-7 * share),
        });
    }
    return recording;
}

/** By file name: the rain, and a tone for each length that a breath in or out can have. */
export function breathingSounds(): Record<string, Recording> {
    const tones = Object.values(RHYTHMS).flatMap(rhythm =>
        (["in", "out"] as const).map(phase => [
            toneFor(rhythm, phase),
            tone(phase, rhythm[phase]),
        ])
    );
    return { rain: rain(), ...Object.fromEntries(tones) };
}
