// Parsing a large file in one go needs its text and its records in memory
// together. So one pass finds where its lists can be cut into pages, and
// JSON.parse then reads a page at a time.
import { Refusal } from "@/domain/errors/Refusal";
import type { Progress } from "@/domain/work/progress";
import { type ByteSource, joinBytes, toUtf8 } from "./bytes";

export const DAMAGED_FILE_MESSAGE =
    "This file is damaged or incomplete. Try another copy, or export it again.";

const BYTES_PER_STEP = 1_000_000;
/** A page ends with the first item that takes it past this. */
const BYTES_PER_PAGE = 150_000;
/** No real record comes near this. Far deeper ones overflow the stack of JSON.parse or SQLite. */
const DEEPEST_NESTING = 100;

const QUOTE = 0x22;
const COMMA = 0x2c;
const BACKSLASH = 0x5c;
const OPEN_LIST = 0x5b;
const CLOSE_LIST = 0x5d;
const OPEN_OBJECT = 0x7b;
const CLOSE_OBJECT = 0x7d;
/** White space, and the three bytes of a byte-order mark. */
const BEFORE_JSON = [0x09, 0x0a, 0x0d, 0x20, 0xef, 0xbb, 0xbf];

/** Where a run of a list's items lies in the file, without brackets. An item that is nested too deeply to parse has a page to itself. */
export type PageSpan = [start: number, end: number, isTooDeep?: true];

export function startsLikeJsonObject(bytes: Uint8Array): boolean {
    return bytes.find(byte => !BEFORE_JSON.includes(byte)) === OPEN_OBJECT;
}

/** Gives a function that takes the file's bytes in order, and adds each top-level list's pages to `lists`. */
function createScanner(lists: PageSpan[][]) {
    let depth = 0;
    let isInText = false;
    let isEscaped = false;
    let pages: PageSpan[] | null = null;
    let pageStart = 0;
    let itemStart = 0;
    let isTooDeep = false;

    function endPage(spans: PageSpan[], end: number) {
        if (isTooDeep && itemStart > pageStart)
            spans.push([pageStart, itemStart - 1]);
        spans.push(isTooDeep ? [itemStart, end, true] : [pageStart, end]);
        pageStart = end + 1;
        isTooDeep = false;
    }

    return (bytes: Uint8Array, offset: number) => {
        for (let index = 0; index < bytes.length; index++) {
            const byte = bytes[index];
            if (isInText) {
                if (isEscaped) isEscaped = false;
                else if (byte === BACKSLASH) isEscaped = true;
                else if (byte === QUOTE) isInText = false;
                continue;
            }
            const at = offset + index;
            if (byte === QUOTE) {
                isInText = true;
            } else if (byte === OPEN_LIST || byte === OPEN_OBJECT) {
                depth += 1;
                if (depth > DEEPEST_NESTING && pages) isTooDeep = true;
                if (depth !== 2 || byte !== OPEN_LIST) continue;
                pages = [];
                pageStart = itemStart = at + 1;
            } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
                depth -= 1;
                if (depth !== 1 || !pages) continue;
                endPage(pages, at);
                lists.push(pages);
                pages = null;
            } else if (byte === COMMA && depth === 2 && pages) {
                if (isTooDeep || at - pageStart >= BYTES_PER_PAGE)
                    endPage(pages, at);
                itemStart = at + 1;
            }
        }
        return { isInsideObject: depth !== 0 };
    };
}

/**
 * The same JSON object, in which each top-level list holds the spans of its
 * pages in place of its items. Spacing and the order of keys play no part.
 */
export async function outlineJson(
    file: ByteSource,
    progress: Progress
): Promise<Uint8Array> {
    const lists: PageSpan[][] = [];
    const scan = createScanner(lists);
    for (let start = 0; start < file.length; start += BYTES_PER_STEP) {
        const end = Math.min(start + BYTES_PER_STEP, file.length);
        const { isInsideObject } = scan(await file.read(start, end), start);
        if (end === file.length && isInsideObject)
            throw new Refusal(DAMAGED_FILE_MESSAGE);
        await progress(end / file.length);
    }

    const parts: Uint8Array[] = [];
    let copiedTo = 0;
    for (const pages of lists) {
        const edges = pages.flatMap(([start, end]) => [start, end]);
        parts.push(
            await file.read(copiedTo, Math.min(...edges)),
            toUtf8(JSON.stringify(pages).slice(1, -1))
        );
        copiedTo = Math.max(...edges);
    }
    return joinBytes([...parts, await file.read(copiedTo, file.length)]);
}
