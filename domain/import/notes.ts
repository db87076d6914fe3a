import { decodeHTMLStrict } from "entities";
import { withoutControls } from "./text";

/** Attributes need a quoted value, so "a <b and c> d" is not markup. */
const tagsNamed = (names: string) =>
    `<(?:${names})(?:\\s+[\\w-]+=(?:"[^"<>]*"|'[^'<>]*'))*\\s*/?>`;

const STYLE = new RegExp(
    tagsNamed("/?(?:b|i|u|s|em|strong|strike|del|span|font)"),
    "gi"
);
const LINE_BREAK = new RegExp(tagsNamed("br"), "gi");
const LIST_ITEM = new RegExp(tagsNamed("li"), "gi");
const BLOCK_EDGES = new RegExp(
    `(?:${tagsNamed("/?(?:p|div|ul|ol|li)")}\\n?)+`,
    "gi"
);

function toPlainText(markup: string): string {
    return decodeHTMLStrict(
        withoutControls(markup)
            .replace(STYLE, "")
            .replace(LIST_ITEM, "$&• ")
            .replace(BLOCK_EDGES, "\n")
            .replace(LINE_BREAK, "\n")
            .replace(/&nbsp;/g, " ")
    )
        .normalize("NFC")
        .trim();
}

/** Another app's note: its title, a blank line and its body, without markup. */
export function noteFrom(title: string, body: string): string | null {
    return [title, body].map(toPlainText).filter(Boolean).join("\n\n") || null;
}
