import type { Message } from "@/domain/entities/message";
import { isCalming, type ReplyButton } from "@/domain/relay/replyButtons";
import { lengthOf } from "@/domain/text/length";
import { splitMessage } from "./cards/card";

export type ReplyOffer = {
    button: ReplyButton;
    /** The user's own words that the reply answers, for Untangle to start from. */
    thought?: string;
};

/** A longer message is a story, and the user writes its thought themselves. */
const LONGEST_THOUGHT = 200;

/**
 * The button to show under each reply, by the reply's id. Once anything in the
 * conversation shows risk, only the calming ones are left, under earlier replies too.
 */
export function replyOffers(
    messages: readonly Pick<Message, "id" | "role" | "text">[],
    buttons: Record<string, ReplyButton>,
    isAtRisk: boolean
): Map<string, ReplyOffer> {
    const offers = new Map<string, ReplyOffer>();
    const stored = new Map(Object.entries(buttons));
    let said = "";
    for (const { id, role, text } of messages) {
        if (role === "user") said = splitMessage(text).words;
        const button = stored.get(id);
        if (button && (!isAtRisk || isCalming(button)))
            offers.set(id, {
                button,
                thought:
                    said && lengthOf(said) <= LONGEST_THOUGHT
                        ? said
                        : undefined,
            });
    }
    return offers;
}
