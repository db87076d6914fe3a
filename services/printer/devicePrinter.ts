import { File } from "expo-file-system";
import {
    type FilePrintOptions,
    type FilePrintResult,
    printToFileAsync,
} from "expo-print";
import { Platform } from "react-native";
import { PAGE_MARGIN } from "@/domain/summary/paper";
import { removePrintedFiles } from "@/services/files/deviceFiles";
import { countPages } from "./countPages";
import type { Printer } from "./printer";
import { wholeDocument } from "./wholeDocument";

const MARGINS = {
    top: PAGE_MARGIN,
    right: PAGE_MARGIN,
    bottom: PAGE_MARGIN,
    left: PAGE_MARGIN,
};

const MOST_WAIT_MS = 30_000;

/** expo-print never answers if its web view dies or fails to start loading. */
function printInTime(options: FilePrintOptions) {
    return new Promise<FilePrintResult>((resolve, reject) => {
        const printing = printToFileAsync(options);
        const timer = setTimeout(() => {
            reject(new Error("The printer did not answer."));
            printing.finally(removePrintedFiles).catch(() => {});
        }, MOST_WAIT_MS);
        void printing.then(resolve, reject).then(() => clearTimeout(timer));
    });
}

export const devicePrinter: Printer = {
    async toPdf(page, paper) {
        // iOS takes its margins as an option, and Android only from CSS.
        const isIos = Platform.OS === "ios";
        const html = await wholeDocument(page, {
            readBase64: uri => new File(uri).base64(),
            paper: isIos ? undefined : paper,
        });
        try {
            const { uri, numberOfPages } = await printInTime({
                html,
                width: paper.width,
                height: paper.height,
                // Android would otherwise print at the phone's text size.
                ...(isIos ? { margins: MARGINS } : { textZoom: 100 }),
            });
            const bytes = await new File(uri).bytes();
            // Android's own count is a guess.
            const pageCount = isIos ? numberOfPages : countPages(bytes);
            if (pageCount === 0) throw new Error("The PDF has no pages.");
            return { bytes, pageCount };
        } finally {
            // A print that fails can leave a file too, and does not say where.
            removePrintedFiles();
        }
    },
};
