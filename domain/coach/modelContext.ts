import { type DateRange, eachDay } from "@/domain/dates/localDate";
import type { Message } from "@/domain/entities/message";
import type { DayMood } from "@/domain/mood/moodScale";
import type { Turn } from "@/domain/relay/contract";
import { MESSAGE_LIMIT, REPLY_LIMIT } from "@/domain/relay/limits";
import { clip } from "@/domain/text/clip";
import { withCardLeftOut } from "./cards/card";

/** Only who spoke and what they said. An imported message may be blank or overlong. */
export function toTurns(
    messages: readonly Message[],
    { withCards }: { withCards: boolean }
): Turn[] {
    return messages
        .map(({ role, text }) => ({
            role,
            text: clip(
                withCards ? text.trim() : withCardLeftOut(text.trim()),
                role === "user" ? MESSAGE_LIMIT : REPLY_LIMIT
            ),
        }))
        .filter(({ text }) => text !== "");
}

/** One average for each day of the range, to one decimal, and no dates. */
export function toMoodAverages(
    days: readonly DayMood[],
    range: DateRange
): (number | null)[] {
    return eachDay(range).map(date => {
        const day = days.find(({ localDate }) => localDate === date);
        return day ? Math.round(day.average * 10) / 10 : null;
    });
}
