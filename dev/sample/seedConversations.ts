import { insertMany } from "@/database/insertMany";
import { putMemory } from "@/database/repositories/coachMemory";
import { conversations, messages } from "@/database/schema/records";
import { joinMessage } from "@/domain/coach/cards/card";
import { dayOnCard } from "@/domain/coach/cards/cardDates";
import { wholeCard } from "@/domain/coach/cards/cardSource";
import {
    clockTimeOf,
    type LocalDate,
    momentOf,
    MS_PER_MINUTE,
    toInstant,
} from "@/domain/dates/localDate";
import type { Conversation } from "@/domain/entities/conversation";
import type { Message } from "@/domain/entities/message";
import { SAMPLE_MEMORY, type Talk, TALKS } from "./coachTalks";
import type { Random } from "./random";
import type { Seeder } from "./sample";

function withCard(words: string, lines: string[], localDate: LocalDate) {
    const when = dayOnCard(localDate);
    const card = wholeCard({ kind: "checkIn", when, facts: lines });
    return joinMessage({ card, words });
}

function hold(
    { title, lines, checkIn }: Talk,
    localDate: LocalDate,
    random: Random
) {
    const start = toInstant(
        localDate,
        clockTimeOf(random.between(18, 22), random.between(0, 59))
    );
    const timeOf = (position: number) =>
        new Date(start.getTime() + position * MS_PER_MINUTE).toISOString();
    const lastMessageAt = timeOf(lines.length - 1);
    const conversation: Conversation = {
        id: random.id(),
        title,
        createdAt: timeOf(0),
        localDate,
        lastMessageAt,
        messageCount: lines.length,
        updatedAt: lastMessageAt,
    };
    const said = lines.map((text, position): Message => ({
        id: random.id(),
        conversationId: conversation.id,
        position,
        role: position % 2 === 0 ? "user" : "assistant",
        text:
            checkIn && position === 0
                ? withCard(text, checkIn, localDate)
                : text,
        createdAt: timeOf(position),
        status: "sent",
        ...momentOf(new Date(timeOf(position))),
    }));
    return { conversation, said };
}

/** Goes through the talks in turn, spread evenly back from yesterday. */
export const seedConversations: Seeder = async (tx, { size, days, random }) => {
    const held: ReturnType<typeof hold>[] = [];
    for (let count = 0; count < size.messages;) {
        const talk = TALKS[held.length % TALKS.length];
        const day = days.at(
            -1 - Math.floor((count * days.length) / size.messages)
        );
        if (!talk || !day) break;
        const lines = talk.lines.slice(0, size.messages - count);
        held.push(hold({ ...talk, lines }, day.date, random));
        count += lines.length;
    }

    await insertMany(
        tx,
        conversations,
        held.map(({ conversation }) => conversation)
    );
    await insertMany(
        tx,
        messages,
        held.flatMap(({ said }) => said)
    );
    const updatedAt = held[0]?.conversation.lastMessageAt;
    if (updatedAt) await putMemory(tx, { summary: SAMPLE_MEMORY, updatedAt });
};
