import { fromByteArray } from "base64-js";
import type { Printer } from "@/services/printer/printer";
import { wholeDocument } from "@/services/printer/wholeDocument";

async function readBase64(uri: string) {
    const response = await fetch(uri);
    return fromByteArray(new Uint8Array(await response.arrayBuffer()));
}

/** A page cannot make a PDF, so this gives the HTML that Android would print. */
export const standInPrinter: Printer = {
    async toPdf(page, paper) {
        const html = await wholeDocument(page, { readBase64, paper });
        return { bytes: new TextEncoder().encode(html), pageCount: 1 };
    },
};
