import { MarkdownIt } from "react-native-markdown-display";
import type { Message } from "@/domain/entities/message";

type Token = {
    type: string;
    content: string;
    info: string;
    markup: string;
    children: Token[] | null;
};

/**
 * Knows only the listed syntax. Links and images stay plain text, since an
 * address that the model wrote could carry the user's words to any host.
 */
export const replyParser = MarkdownIt("zero").enable([
    "emphasis",
    "escape",
    "heading",
    "list",
    "newline",
]);

const wordsOf = ({ type, content }: Token) =>
    type.endsWith("break") ? "\n" : content;

/** A message as it reads, with no markup. What the user typed is never markdown. */
export function plainTextOf({
    role,
    text,
}: Pick<Message, "role" | "text">): string {
    if (role === "user") return text;
    const blocks: Token[] = replyParser.parse(text, {});
    return blocks
        .flatMap(({ children }, index) => {
            if (!children) return [];
            const opener = blocks[index - 2];
            const marker =
                opener?.type === "list_item_open"
                    ? `${opener.info}${opener.markup} `
                    : "";
            return marker + children.map(wordsOf).join("");
        })
        .join("\n\n");
}

/** Closes bold that is still being written, so that its stars never show. */
export function closeOpenBold(partial: string): string {
    const text = partial.replace(/\s*\*+$/, "");
    return text.split("**").length % 2 === 0 ? `${text}**` : text;
}
