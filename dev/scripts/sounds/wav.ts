export type Recording = {
    samples: Float32Array;
    /** Samples a second. */
    rate: number;
    bits: 8 | 16;
};

/** Of full scale, which leaves room for two sounds at once. */
const PEAK = 0.7;
const PCM = 1;
const MONO = 1;

/** A mono WAV file, scaled to the same peak as every other. */
export function toWav({ samples, rate, bits }: Recording): Buffer {
    const loudest = samples.reduce(
        (most, sample) => Math.max(most, Math.abs(sample)),
        0
    );
    const width = bits / 8;
    const data = Buffer.alloc(samples.length * width);
    samples.forEach((sample, index) => {
        const level = (PEAK * sample) / loudest;
        // In WAV, 8-bit samples are unsigned.
        if (bits === 8) data.writeUInt8(128 + Math.round(level * 127), index);
        else data.writeInt16LE(Math.round(level * 32_767), index * width);
    });

    const header = Buffer.alloc(44);
    header.write("RIFF", 0);
    header.writeUInt32LE(36 + data.length, 4);
    header.write("WAVEfmt ", 8);
    header.writeUInt32LE(16, 16);
    header.writeUInt16LE(PCM, 20);
    header.writeUInt16LE(MONO, 22);
    header.writeUInt32LE(rate, 24);
    header.writeUInt32LE(rate * width, 28);
    header.writeUInt16LE(width, 32);
    header.writeUInt16LE(bits, 34);
    header.write("data", 36);
    header.writeUInt32LE(data.length, 40);
    return Buffer.concat([header, data]);
}
