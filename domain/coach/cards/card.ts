// A card is a quotation at the start of a message's own text, so whatever counts,
// checks, stores or sends a message does the same for its card:
//
//     > Check-in, 21 Jan 2027, 08:10
//     > Low · anxious · Work
//
//     The user's words.

/** Each begins a card's title. Stored messages hold them, so they cannot be reworded. */
export const CARD_NAMES = {
    checkIn: "Check-in",
    entry: "Entry",
    insight: "Insight",
    pattern: "Pattern",
    report: "Weekly report",
    thoughtRecord: "Thought record",
} as const;

export type CardKind = keyof typeof CARD_NAMES;

/** No line is empty or holds a line break. */
export type Card = { kind: CardKind; title: string; lines: string[] };

export type MessageParts = { card: Card | null; words: string };

const KINDS = Object.keys(CARD_NAMES) as CardKind[];
const QUOTE = "> ";
const GAP = "\n\n";
const LEFT_OUT = "(left out)";

/** Every line is marked as quoted, so nothing in a record can pass for the user's own words. */
export function cardText({ title, lines }: Card): string {
    return [title, ...lines].map(line => QUOTE + line).join("\n");
}

export function joinMessage({ card, words }: MessageParts): string {
    return card ? cardText(card) + GAP + words : words;
}

export function splitMessage(text: string): MessageParts {
    const plain = { card: null, words: text };
    if (!text.startsWith(QUOTE)) return plain;
    const [opening = ""] = text.split(GAP, 1);
    const quoted = opening.split("\n");
    if (!quoted.every(line => line.startsWith(QUOTE))) return plain;

    const [title = "", ...lines] = quoted.map(line => line.slice(QUOTE.length));
    const kind = KINDS.find(each => CARD_NAMES[each] === title.split(",")[0]);
    if (!kind || lines.length === 0) return plain;
    return {
        card: { kind, title, lines },
        words: text.slice(opening.length + GAP.length),
    };
}

export const hasCard = (text: string) => splitMessage(text).card !== null;

/** The message with only the kind of its card, which says that something was there. */
export function withCardLeftOut(text: string): string {
    const { card, words } = splitMessage(text);
    if (!card) return text;
    const { kind } = card;
    const trace = { kind, title: CARD_NAMES[kind], lines: [LEFT_OUT] };
    return joinMessage({ card: trace, words }).trim();
}
