import { averageOf, measureNights } from "@/domain/cbt/sleep/diary";
import { efficiencyOf, type Night, type Sleep } from "@/domain/cbt/sleep/night";
import { formatDate, formatTime } from "@/domain/dates/format";
import type { DateRange } from "@/domain/dates/localDate";
import { formatMinutes } from "@/domain/dates/minutes";
import { groupBy } from "@/domain/lists/groupBy";
import { type Part, partOf } from "@/domain/summary/offer";
import { rowDate, type SummaryRow } from "@/domain/summary/summary";
import { countOf } from "@/domain/text/wording";

/** Past this, nights are averaged by month, and then by year. */
const MOST_ROWS = 31;

const figuresOf = (sleep: Sleep) =>
    `${formatMinutes(sleep.asleep)} · ${efficiencyOf(sleep)}%`;

function describeTimes(night: Night, uses24Hours: boolean): string {
    const { intoBed, outOfBed, minutesToFallAsleep, minutesAwake } = night;
    const time = (at: string | null) => formatTime(at!, uses24Hours);
    const inBed = `${time(intoBed)} to ${time(outOfBed)}`;
    return night.sleepless ||
        minutesToFallAsleep === null ||
        minutesAwake === null
        ? `${inBed}, no sleep`
        : `${inBed}, ${formatMinutes(minutesToFallAsleep)} to fall asleep, ${formatMinutes(minutesAwake)} awake`;
}

function averagedRows(nights: ReturnType<typeof measureNights>): SummaryRow[] {
    const by = (style: "monthYearShort" | "year") =>
        groupBy(nights, night => formatDate(night.morning, style));
    const months = by("monthYearShort");
    return Array.from(
        months.size <= MOST_ROWS ? months : by("year"),
        ([date, group]) => ({
            date,
            text: `Average of ${countOf(group.length, "night")}, ${formatMinutes(averageOf(group).inBed)} in bed`,
            value: figuresOf(averageOf(group)),
        })
    );
}

/** `diary` is oldest first. */
export function sleepDiaryPart(
    diary: Night[],
    range: DateRange,
    uses24Hours: boolean
): Part {
    const part = { key: "sleepDiary", label: "Sleep diary" };
    const nights = measureNights(diary);
    if (nights.length === 0)
        return partOf({ ...part, detail: "No whole night on these dates" });

    const average = averageOf(nights);
    const isEachListed = nights.length <= MOST_ROWS;
    const unfinished = diary.length - nights.length;
    const eachNight = () =>
        diary.flatMap(night =>
            measureNights([night]).map(sleep => ({
                date: rowDate(night.localDate, range),
                text: describeTimes(night, uses24Hours),
                value: figuresOf(sleep),
            }))
        );
    return partOf({
        ...part,
        detail: isEachListed ? "Each night" : "Averages, not each night",
        section: {
            opening: `Over ${countOf(nights.length, "night")} I slept ${formatMinutes(average.asleep)} on average, of ${formatMinutes(average.inBed)} in bed (${efficiencyOf(average)}%).`,
            rows: isEachListed ? eachNight() : averagedRows(nights),
            note: [
                "Time asleep, and its share of the time in bed (sleep efficiency). A night is dated by its morning.",
                unfinished > 0 &&
                    `Left out: ${countOf(unfinished, "night")} not fully filled in.`,
            ]
                .filter(Boolean)
                .join(" "),
        },
    });
}
