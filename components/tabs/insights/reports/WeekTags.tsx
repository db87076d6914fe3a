import type { Week } from "@/actions/reports/readWeek";
import { EqualColumns } from "@/components/common/card/EqualColumns";
import { Notice } from "@/components/common/card/Notice";
import { Text } from "@/components/common/text/Text";
import { colors } from "@/constants/colors";
import { HARDER_DAYS_CAUTION } from "@/domain/patterns/report/patternWording";
import { RankedTagsCard } from "./RankedTagsCard";

type Props = Pick<Week, "bestTags" | "hardestTags">;

export function WeekTags({ bestTags, hardestTags }: Props) {
    if (bestTags.length + hardestTags.length === 0)
        return (
            <Notice
                icon="tag-outline"
                message="No tag stood out this week. To show here, a tag needs two days that were brighter or harder than the rest."
            />
        );
    return (
        <>
            <EqualColumns>
                <RankedTagsCard
                    title="Best days had"
                    color={colors.mint}
                    tags={bestTags}
                />
                <RankedTagsCard
                    title="Hardest days had"
                    color={colors.rose}
                    tags={hardestTags}
                />
            </EqualColumns>
            <Text variant="caption" soft center>
                One week is too short to show a pattern.
                {hardestTags.length > 0 && ` ${HARDER_DAYS_CAUTION}`}
            </Text>
        </>
    );
}
