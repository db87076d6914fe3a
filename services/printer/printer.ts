import type { Bytes } from "@/domain/archive/bytes";
import type { Paper } from "@/domain/summary/paper";
import type { PrintedPage } from "@/domain/summary/summaryHtml";

export interface Printer {
    /** Keeps no copy of the file. */
    toPdf(
        page: PrintedPage,
        paper: Paper
    ): Promise<{ bytes: Bytes; pageCount: number }>;
}
