import { decodeHTMLStrict } from "entities";
import { Parser } from "htmlparser2";
import { withoutControls } from "@/domain/import/text";

const STYLES = "b i u s em strong strike del span font".split(" ");
const BLOCKS = "p div ul ol li".split(" ");
const MARKUP = new Set([...STYLES, ...BLOCKS, "br"]);

/** One note from several pieces of plain text, with a blank line between them. */
export function noteFrom(...pieces: string[]): string | null {
    const tidied = pieces.map(piece =>
        withoutControls(piece.replace(/\r\n?/g, "\n")).normalize("NFC").trim()
    );
    return tidied.filter(Boolean).join("\n\n") || null;
}

/**
 * Takes out the markup that a note editor writes. Whatever else looks like
 * markup was typed, such as "<sigh>" or "a <b and c> d", and stays.
 */
export function htmlToText(html: string): string {
    if (!/[<&]/.test(html)) return html;
    let text = "";
    let copiedTo = 0;
    let isAtBlockEdge = false;

    function replaceTag(name: string, opens: boolean) {
        if (!MARKUP.has(name)) return;
        const start = html.lastIndexOf("<", parser.endIndex);
        const before = html.slice(copiedTo, start);
        copiedTo = html.indexOf(">", parser.endIndex) + 1 || html.length;
        if (before.trim() !== "") isAtBlockEdge = false;
        if (!isAtBlockEdge) text += before;

        const isBlock = BLOCKS.includes(name);
        if (name === "br" || (isBlock && !isAtBlockEdge)) text += "\n";
        if (name === "li" && opens) text += "• ";
        isAtBlockEdge ||= isBlock;
    }

    const parser: Parser = new Parser({
        onopentag(name, attributes, isImplied) {
            if (!isImplied && Object.values(attributes).every(Boolean))
                replaceTag(name, true);
        },
        onclosetag(name, isImplied) {
            if (!isImplied) replaceTag(name, false);
        },
    });
    parser.end(html);
    text += html.slice(copiedTo);
    return decodeHTMLStrict(text.replaceAll("&nbsp;", " "));
}
