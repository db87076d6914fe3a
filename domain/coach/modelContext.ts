import { type DateRange, eachDay } from "../dates/localDate";
import type { Message } from "../entities/message";
import type { DayMood } from "../mood/moodScale";
import type { Turn } from "../relay/contract";
import { MESSAGE_LIMIT, REPLY_LIMIT } from "../relay/limits";
import { clip } from "../text/clip";

/** Only who spoke and what they said. An imported message may be blank or overlong. */
export function toTurns(messages: readonly Message[]): Turn[] {
    return messages
        .map(({ role, text }) => ({
            role,
            text: clip(
                text.trim(),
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
