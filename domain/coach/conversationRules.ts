import { z } from "zod";
import type { Message } from "@/domain/entities/message";
import {
    MESSAGE_LIMIT,
    MESSAGES_PER_CONVERSATION,
} from "@/domain/relay/limits";
import { excerpt } from "@/domain/text/clip";
import { isInvisible } from "@/domain/text/spacing";
import { formatCount } from "@/domain/text/wording";
import { CARD_NAMES, splitMessage } from "./cards/card";

export const TITLE_LIMIT = 60;
const AUTOMATIC_TITLE_LIMIT = 40;

export const messageTextSchema = z
    .string()
    .trim()
    .min(1, "Write something first.")
    .max(
        MESSAGE_LIMIT,
        `A message can have up to ${formatCount(MESSAGE_LIMIT)} characters.`
    );

export const titleSchema = z
    .string()
    .trim()
    .refine(title => !isInvisible(title), "Give it a name.")
    .max(TITLE_LIMIT, `A title holds up to ${TITLE_LIMIT} characters.`);

/**
 * A title from the first message: up to the first end of a sentence after twelve
 * characters. It never quotes a card.
 */
export function titleFrom(firstMessage: string): string {
    const { card, words } = splitMessage(firstMessage);
    if (card && isInvisible(words))
        return `About my ${CARD_NAMES[card.kind].toLowerCase()}`;
    const opening = /^[^]{12,}?(?:[?!](?=\s|$)|(?=\.+(?:\s|$)|\n))/.exec(words);
    return excerpt(opening?.[0] ?? words, AUTOMATIC_TITLE_LIMIT);
}

/**
 * True when there is no room for one more message and its reply. Room is also kept
 * for the reply to each unanswered message.
 */
export function isFull(messages: readonly Pick<Message, "status">[]): boolean {
    const unanswered = messages.filter(({ status }) => status !== "sent");
    return messages.length + unanswered.length + 2 > MESSAGES_PER_CONVERSATION;
}
