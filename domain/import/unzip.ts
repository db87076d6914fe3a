import JSZip from "jszip";
import { joinBytes, toUtf8 } from "@/domain/archive/bytes";
import { Refusal } from "@/domain/errors/Refusal";
import { FileTooLarge, isTooLarge } from "./sizeLimit";

/** Daylio's diary, or the check-in table of our own export. */
const WANTED = /(?:^|\/)(?:backup\.daylio|MoodEntry\.csv)$/;
/** Found in Excel, OpenDocument and Numbers files. */
const WORKBOOK = /^(?:xl\/workbook\.xml|content\.xml|Index\/Document\.iwa)$/;

const DAMAGED = "This zip is damaged or incomplete. Try another copy of it.";

export function isZip([p, k, kind = 0]: Uint8Array): boolean {
    return p === 0x50 && k === 0x4b && kind < 0x08;
}

/** An entry of the directory at a zip's end: its signature, and two offsets. */
const ENTRY = { signature: 0x02014b50, size: 24, name: 46 };
const SIZE_KEPT_ELSEWHERE = 0xffffffff;

/** The unpacked size that a zip states, which JSZip keeps private. 0 if unknown. */
function statedSize(zip: Uint8Array, fileName: string): number {
    const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
    const name = toUtf8(fileName);
    for (let at = zip.length - ENTRY.name; at >= 0; at--) {
        const isItsEntry =
            view.getUint32(at, true) === ENTRY.signature &&
            name.every((byte, index) => zip[at + ENTRY.name + index] === byte);
        if (!isItsEntry) continue;
        const size = view.getUint32(at + ENTRY.size, true);
        return size === SIZE_KEPT_ELSEWHERE ? 0 : size;
    }
    return 0;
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
                if (!isTooLarge(size)) return void chunks.push(chunk);
                stream.pause();
                reject(new FileTooLarge());
            })
            .on("error", () => reject(new Refusal(DAMAGED)))
            .on("end", () => resolve(joinBytes(chunks)))
            .resume();
    });
}

/** The one file in a zip that holds check-ins. Nothing else is unpacked. */
export async function unzipCheckIns(bytes: Uint8Array): Promise<Uint8Array> {
    const zip = await JSZip.loadAsync(bytes).catch(() => {
        throw new Refusal(DAMAGED);
    });
    const [file] = zip.file(WANTED);
    if (file && isTooLarge(statedSize(bytes, file.name)))
        throw new FileTooLarge();
    if (file) return unpack(file);
    throw new Refusal(
        zip.file(WORKBOOK).length > 0
            ? "This is a spreadsheet's own format. Save it as “CSV UTF-8” and try again."
            : "This zip has no check-ins from Moonpond or Daylio. If your file is inside, unzip it first."
    );
}
