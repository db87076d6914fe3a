import { Card } from "@/components/common/card/Card";
import { FigureTiles } from "@/components/common/card/FigureTiles";
import { MoodDonut } from "@/components/common/charts/MoodDonut";
import type { ImportSummary } from "@/domain/import/summary";

type Props = { summary: ImportSummary };

export function CheckInFigures({ summary: { figures, added } }: Props) {
    return (
        <>
            <Card>
                <MoodDonut mix={figures.moodMix} />
            </Card>
            <FigureTiles
                figures={[
                    { count: figures.distinctDays, one: "day" },
                    {
                        count: figures.longestStreak,
                        one: "longest streak",
                        many: "longest streak",
                    },
                    { count: added.ActivityTag, one: "new tag" },
                ]}
            />
        </>
    );
}
