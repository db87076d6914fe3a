import { parse } from "csv-parse/sync";
import JSZip from "jszip";

type CsvRow = Record<string, string>;

export const readJson = (bytes: Uint8Array) =>
    JSON.parse(new TextDecoder().decode(bytes));

/** Each file of a zip as text, by name. */
export async function unzip(
    bytes: Uint8Array
): Promise<Record<string, string>> {
    const zip = await JSZip.loadAsync(bytes, { checkCRC32: true });
    const files = Object.values(zip.files).map(async file => [
        file.name,
        (await file.async("nodebuffer")).toString(),
    ]);
    return Object.fromEntries(await Promise.all(files));
}

/** Each table of a zip by name, read by another library than the one that wrote it. */
export async function readTables(
    bytes: Uint8Array
): Promise<Record<string, CsvRow[]>> {
    return Object.fromEntries(
        Object.entries(await unzip(bytes))
            .filter(([name]) => name.endsWith(".csv"))
            .map(([name, text]) => [
                name.replace(".csv", ""),
                parse<CsvRow>(text, { bom: true, columns: true }),
            ])
    );
}
