import { extractText, getDocumentProxy } from "unpdf";
import type { AppDriver } from "./AppDriver";
import { downloadAfter } from "./yourData";

export async function openSummary(app: AppDriver) {
    await app.tap("Settings");
    await app.tap(/^A summary to share/);
}

/** Shares the summary, and prints its HTML as Android does: in Chromium, with scripts off. */
export async function printSummary(app: AppDriver) {
    const { name, bytes: html } = await downloadAfter(app, "Share the PDF");
    const page = await app.page
        .context()
        .browser()!
        .newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html.toString());
    const bytes = await page.pdf({ preferCSSPageSize: true });
    await page.close();

    const pdf = await getDocumentProxy(new Uint8Array(bytes));
    const { text, totalPages } = await extractText(pdf, { mergePages: true });
    const [, , width = 0] = (await pdf.getPage(1)).view;
    return { name, bytes, text, pages: totalPages, width };
}
