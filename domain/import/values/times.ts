import { type ClockTime, clockTimeOf } from "@/domain/dates/localDate";
import { MINUTES_PER_DAY, timeAfterMidnight } from "@/domain/dates/minutes";
import { fold } from "@/domain/import/text";

const MORNING = /^(?:a\.? ?m\.?|vorm\.|上午|早上|清晨|凌晨|午前|오전)$/;
const AFTERNOON = /^(?:p\.? ?m\.?|nachm\.|中午|下午|傍晚|晚上|午後|오후)$/;
const TIME =
    /^(\D*)(\d{1,2})(?: ?[:.h] ?(\d\d)(?:[:.]\d\d(?:[.,]\d+)?)?)?(\D*)$/;
const ZONE =
    /(?:z|(?:utc|gmt)(?:[+-][\d:]+)?|[+-]\d\d:?(?:\d\d)?| [a-z]{1,2}[dse]t)$/;
const FRACTION_OF_DAY = /^0[.,](?:\d{3,}|5|75)$/;

function timeAt(fractionOfDay: number): ClockTime {
    const minutes = Math.min(
        Math.round(fractionOfDay * MINUTES_PER_DAY),
        MINUTES_PER_DAY - 1
    );
    return timeAfterMidnight(minutes);
}

/** The clock time in folded text, as written: a zone after it moves nothing. */
export function readTime(text: string): ClockTime | null {
    if (FRACTION_OF_DAY.test(text))
        return timeAt(Number(text.replace(",", ".")));
    const match = TIME.exec(text.replace(ZONE, ""));
    if (!match) return null;
    const [, before = "", hours, minutes, after = ""] = match;
    const hour = Number(hours);
    const minute = Number(minutes ?? 0);
    const word = (before + after).trim();
    if (hour > 24 || minute > 59) return null;
    if (AFTERNOON.test(word)) return clockTimeOf((hour % 12) + 12, minute);
    if (MORNING.test(word))
        return hour > 12 ? null : clockTimeOf(hour % 12, minute);
    // Any other word may be a "pm" that we do not know.
    if (!minutes || !/^(?:h|uhr)?$/.test(word)) return null;
    // 24:00 ends its day, but some clocks show 24:15 for a quarter past midnight.
    return hour === 24 && minute === 0
        ? timeAt(1)
        : clockTimeOf(hour % 24, minute);
}

/** A time from two columns, in which a spreadsheet may have made "05" into 5 or 5.0. */
export function joinHourAndMinute(hour: string, minute = ""): string {
    const [hours = NaN, minutes = NaN] = [hour, minute].map(piece =>
        Number(fold(piece))
    );
    return hour && Number.isInteger(hours + minutes)
        ? clockTimeOf(hours, minutes)
        : hour;
}
