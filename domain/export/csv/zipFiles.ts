import JSZip from "jszip";
import { type Bytes, joinBytes } from "@/domain/archive/bytes";
import { sumOf } from "@/domain/lists/sumOf";
import { clamp } from "@/domain/statistics/clamp";
import type { Progress } from "@/domain/work/progress";

/** Progress is reported after this many bytes of zipped output. */
const BYTES_PER_STEP = 32_768;

/** Compressing the daily table is slow in Hermes, and below this size saves too little to be worth the wait. */
const LARGEST_STORED_DAILY = 2_000_000;

/** Takes each file's name and its bytes, in parts. */
export function zipFiles(
    files: ReadonlyMap<string, Uint8Array[]>,
    date: Date,
    progress: Progress
): Promise<Bytes> {
    const zip = new JSZip();
    const sizes = [...files].map(([name, parts]) => {
        const bytes = joinBytes(parts);
        const isStored =
            name === "Daily.csv" && bytes.length <= LARGEST_STORED_DAILY;
        zip.file(name, bytes, {
            date,
            compression: isStored ? "STORE" : undefined,
        });
        return bytes.length;
    });
    const total = sumOf(sizes, size => size);

    /** JSZip's percent gives each file the same weight, whatever its size. */
    function shareOfBytes(percent: number) {
        const filesDone = (percent / 100) * sizes.length;
        const done = sumOf(
            sizes,
            (size, index) => size * clamp(filesDone - index, 0, 1)
        );
        return done / total;
    }

    return new Promise((resolve, reject) => {
        const parts: Uint8Array[] = [];
        let sinceStep = 0;
        const stream = zip.generateInternalStream({
            type: "uint8array",
            compression: "DEFLATE",
            compressionOptions: { level: 1 },
            // Without this, JSZip reports no progress on a file until all of it is
            // done.
            streamFiles: true,
        });
        stream
            .on("data", (part, { percent }) => {
                parts.push(part);
                sinceStep += part.length;
                if (sinceStep < BYTES_PER_STEP) return;
                sinceStep = 0;
                stream.pause();
                progress(shareOfBytes(percent)).then(
                    () => stream.resume(),
                    reject
                );
            })
            .on("error", reject)
            .on("end", () => resolve(joinBytes(parts)))
            .resume();
    });
}
