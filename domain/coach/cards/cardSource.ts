import { excerpt } from "@/domain/text/clip";
import { lengthOf } from "@/domain/text/length";
import { type Card, CARD_NAMES, type CardKind, cardText } from "./card";

/** All that a card could say of one record. */
export type CardSource = {
    kind: CardKind;
    /** When the record is from. It follows the kind's name in the title. */
    when?: string;
    /** Short lines that are always on the card. */
    facts: string[];
    /** Free text of any length. If it does not fit, the user picks passages. */
    writing?: string;
};

/** Leaves a quarter of the message for the user's own words. */
export const CARD_LIMIT = 1500;
const FACT_LIMIT = 200;

const LINE_BREAK = /[\n\r\v\f\u0085\u2028\u2029]/;
/**
 * Characters that a model reads and a screen does not draw. The two joiners stay,
 * since emoji and several scripts are spelt with them.
 */
const UNSEEN = /(?![\t\u200C\u200D])[\p{Cc}\p{Cf}\u{E0000}-\u{E01EF}]/gu;

/**
 * Up to 300 characters. It ends with its paragraph if it can, and otherwise with a
 * sentence or a word.
 */
const PASSAGE =
    /[^]{40,299}?\n|[^]{1,300}$|[^]{40,297}(?:[.!?…]["”’)]?\s|[。！？])|[^]{40,299}\s|[^]{1,300}/gu;

const visibleLines = (text: string) =>
    text
        .split(LINE_BREAK)
        .map(line => line.replace(UNSEEN, "").trim())
        .filter(Boolean);

function cardWith({ kind, when, facts }: CardSource, writing: string): Card {
    return {
        kind,
        title: [CARD_NAMES[kind], when].filter(Boolean).join(", "),
        lines: [
            ...facts
                .map(fact => excerpt(visibleLines(fact).join(" "), FACT_LIMIT))
                .filter(Boolean),
            ...visibleLines(writing),
        ],
    };
}

export const wholeCard = (source: CardSource) =>
    cardWith(source, source.writing ?? "");

export const cardLength = (card: Card) => lengthOf(cardText(card));

/** The writing, cut into pieces to pick from. Joined, they give all of it. */
export function passagesOf({ writing = "" }: CardSource): string[] {
    return visibleLines(writing).join("\n").match(PASSAGE) ?? [];
}

/** A card with the picked passages in their own order, and "…" wherever some are missing. */
export function cardOfPassages(
    source: CardSource,
    picked: ReadonlySet<number>
): Card {
    const writing = passagesOf(source).map((passage, at) => {
        if (picked.has(at)) return passage;
        return at === 0 || picked.has(at - 1) ? "\n…\n" : "";
    });
    return cardWith(source, writing.join(""));
}
