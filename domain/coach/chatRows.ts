import { MS_PER_MINUTE } from "@/domain/dates/localDate";
import { type Message, whenSent } from "@/domain/entities/message";
import type { RelayFailure } from "@/domain/relay/RelayError";

type Failure = { problem: string; reason?: RelayFailure };

/** The latest try, since launch, at getting a reply to one message. */
export type Attempt = Failure | { problem: null };

export type ChatRow = { message: Message } & (
    { kind: "reminder" | "said" | "awaited" } | ({ kind: "failed" } & Failure)
);

const REMINDER_EVERY_MS = 60 * MS_PER_MINUTE;

const isReminderDue = (last: Message | null, next: Message) =>
    !last ||
    Math.abs(Date.parse(next.createdAt) - Date.parse(last.createdAt)) >=
        REMINDER_EVERY_MS ||
    whenSent(next).localDate !== whenSent(last).localDate;

/**
 * The chat from top to bottom. A dated reminder that the coach is an AI opens
 * it and comes back every hour. A reply is awaited only while a call is really
 * under way, so no stored status can leave the typing indicator stuck.
 */
export function chatRows(
    messages: readonly Message[],
    attempts: Record<string, Attempt>
): ChatRow[] {
    const rows: ChatRow[] = [];
    const awaited = messages.find(
        ({ id, status }) => status !== "sent" && attempts[id]?.problem === null
    );
    let reminded: Message | null = null;
    for (const message of messages) {
        if (message.role === "user" && isReminderDue(reminded, message)) {
            rows.push({ kind: "reminder", message });
            reminded = message;
        }
        rows.push({ kind: "said", message });
        if (message.status === "sent") continue;

        const attempt = attempts[message.id] ?? { problem: "No reply came." };
        const goesWithAwaited = awaited && message.status === "sending";
        if (attempt.problem === null) rows.push({ kind: "awaited", message });
        else if (!goesWithAwaited)
            rows.push({ kind: "failed", message, ...attempt });
    }
    return rows;
}
