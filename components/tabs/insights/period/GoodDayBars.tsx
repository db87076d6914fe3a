import { colors } from "@/constants/colors";
import { type DayGroup, withDays } from "@/domain/insights/dayGroup";
import { describeShare } from "@/domain/insights/share";
import { formatMood } from "@/domain/mood/formatMood";
import { ShareBar } from "./ShareBar";

type Props = {
    groups: readonly DayGroup[];
    /** One with fewer days is grey. */ minDays: number;
};

/** How many of each group's days were good. */
export function GoodDayBars({ groups, minDays }: Props) {
    return withDays(groups, 1).map(({ name, days, goodDays, average }) => (
        <ShareBar
            key={name}
            name={name}
            count={`Good on ${describeShare({ some: goodDays, all: days })} · ${formatMood(average)}`}
            share={goodDays / days}
            color={days < minDays ? colors.notChosen : colors.mint}
        />
    ));
}
