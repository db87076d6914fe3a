import type { Message } from "@/domain/entities/message";
import { clip, excerpt } from "@/domain/text/clip";
import { splitMessage } from "./cards/card";

const PREVIEW_LENGTH = 140;
/** Enough to reach the end of any emphasis that begins within the preview. */
const READ_LENGTH = 1000;
const HEADING = /^#{1,6} /gm;
const EMPHASIS = /(^|[^\w\\*])(\*{1,3}|_{1,3})([^\s*_](?:.*?\S)??)\2(?![\w*])/g;
const ESCAPE = /\\([\\*_#.+-])/g;

const withoutEmphasis = (text: string): string =>
    text.replace(
        EMPHASIS,
        (_all, before: string, _marks, words: string) =>
            before + withoutEmphasis(words)
    );

/**
 * The start of a message, for the list of conversations. A reply's marks are taken
 * out without the markdown parser, which takes longer to load than the list to draw.
 */
export function messagePreview({ role, text }: Pick<Message, "role" | "text">) {
    if (role === "user") {
        const { card, words } = splitMessage(text);
        return `You: ${excerpt(words || (card?.title ?? ""), PREVIEW_LENGTH)}`;
    }
    const start = clip(text, READ_LENGTH).replace(HEADING, "");
    return excerpt(
        withoutEmphasis(start).replace(ESCAPE, "$1"),
        PREVIEW_LENGTH
    );
}
