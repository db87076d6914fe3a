import JSZip from "jszip";
import { joinBytes } from "../archive/bytes";
import { Refusal } from "../errors/Refusal";
import { FileTooLarge, isTooLarge } from "./sizeLimit";

/** Daylio's diary, or the check-in table of our own export. */
const WANTED = /(?:^|\/)(?:backup\.daylio|MoodEntry\.csv)$/;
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
    if (file) return unpack(file);
    throw new Refusal(
        zip.file(WORKBOOK).length > 0
            ? "This is a spreadsheet's own format. Save it as “CSV UTF-8” and try again."
            : "This zip has no check-ins from Moonpond or Daylio. If your file is inside, unzip it first."
    );
}
