import { SAMPLE_SIZES, type SampleName } from "./sample/sample";

function sampleIn(address: string): SampleName | null {
    const asked = new URLSearchParams(address).get("sample");
    if (asked === null) return null;
    return Object.hasOwn(SAMPLE_SIZES, asked)
        ? (asked as SampleName)
        : "season";
}

/** The sample that the page's address names, or null for a plain install. */
export const openSample = sampleIn(location.search);

/** Each install has its own database, keychain and panel settings. */
export const installName = openSample ?? "own";
