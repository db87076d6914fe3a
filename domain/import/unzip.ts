import JSZip from "jszip";
import { joinBytes } from "@/domain/archive/bytes";
import { Refusal } from "@/domain/errors/Refusal";
import { FORMATS } from "./formats/formats";
import { checkTableSize, FileTooLarge, isTooLarge } from "./limits";

/** Found in Excel, OpenDocument and Numbers files. */
const WORKBOOK = /^(?:xl\/workbook\.xml|content\.xml|Index\/Document\.iwa)$/;

const DAMAGED = "This zip is damaged or incomplete. Try another copy of it.";

export function isZip([p, k, kind = 0]: Uint8Array): boolean {
    return p === 0x50 && k === 0x4b && kind < 0x08;
}

/** Counts as it unpacks, since a zip can lie about its size. */
function unpack(file: JSZip.JSZipObject): Promise<Uint8Array> {
    return new Promise((resolve, reject) => {
        const chunks: Uint8Array[] = [];
        let size = 0;
        const stream = file.internalStream("uint8array");
        stream
            .on("data", chunk => {
                size += chunk.length;
                try {
                    if (file.name.endsWith(".csv")) checkTableSize(size);
                    if (isTooLarge(size)) throw new FileTooLarge();
                    chunks.push(chunk);
                } catch (refusal) {
                    stream.pause();
                    reject(refusal);
                }
            })
            .on("error", () => reject(new Refusal(DAMAGED)))
            .on("end", () => resolve(joinBytes(chunks)))
            .resume();
    });
}

/** The file in a zip that holds check-ins, and those that its format reads with it. Nothing else is unpacked. */
export async function unzipCheckIns(zipped: Uint8Array) {
    const zip = await JSZip.loadAsync(zipped).catch(() => {
        throw new Refusal(DAMAGED);
    });
    const named = (name: string) =>
        zip.filter(path => `/${path}`.endsWith(`/${name}`));

    for (const { inZip } of FORMATS) {
        const [file] = inZip?.checkIns.flatMap(named) ?? [];
        if (!file) continue;
        const bytes = await unpack(file);
        const others = new Map<string, Uint8Array>();
        for (const name of inZip?.others ?? []) {
            const [other] = named(name);
            if (other) others.set(name, await unpack(other));
        }
        return { bytes, others };
    }
    throw new Refusal(
        zip.file(WORKBOOK).length > 0
            ? "This is a spreadsheet's own format. Save it as “CSV UTF-8” and try again."
            : "This zip has no check-ins that Moonpond knows. If your file is inside, unzip it first."
    );
}
