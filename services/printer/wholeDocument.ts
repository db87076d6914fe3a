import { Figtree_400Regular } from "@expo-google-fonts/figtree/400Regular";
import { Figtree_700Bold } from "@expo-google-fonts/figtree/700Bold";
import { ShantellSans_600SemiBold } from "@expo-google-fonts/shantell-sans/600SemiBold";
import { escapeUTF8 } from "entities";
import { Asset } from "expo-asset";
import { PAGE_MARGIN, type Paper } from "@/domain/summary/paper";
import type { PrintedPage } from "@/domain/summary/summaryHtml";

const FONTS = { Figtree_400Regular, Figtree_700Bold, ShantellSans_600SemiBold };

/** The page can run no script and fetch nothing. */
const POLICY = "default-src 'none';style-src 'unsafe-inline';font-src data:";

type Options = {
    readBase64(uri: string): Promise<string>;
    /** Gives the page its size and margins in CSS. */
    paper?: Paper;
};

/** The page as one HTML file, with its fonts inside it. */
export async function wholeDocument(
    { title, css, body }: PrintedPage,
    { readBase64, paper }: Options
): Promise<string> {
    const faces = await Promise.all(
        Object.entries(FONTS).map(async ([family, module]) => {
            const font = await Asset.fromModule(module).downloadAsync();
            const data = await readBase64(font.localUri ?? font.uri);
            // Without `swap`, text is invisible if printing starts before its font is ready.
            return `@font-face{font-family:${family};font-display:swap;src:url(data:font/ttf;base64,${data})}`;
        })
    );
    const pageRule = paper
        ? `@page{size:${paper.width}pt ${paper.height}pt;margin:${PAGE_MARGIN}pt}`
        : "";
    return `<!doctype html><html lang="en"><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${POLICY}"><title>${escapeUTF8(title)}</title><style>${faces.join("")}${pageRule}${css}</style><body>${body}</body></html>`;
}
