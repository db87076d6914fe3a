import type { ImportSummary } from "../../domain/import/summary";
import { Card } from "../common/card/Card";
import { FigureTiles } from "../common/card/FigureTiles";
import { MoodDonut } from "../common/charts/MoodDonut";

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
                        one: "day in a row",
                        many: "days in a row",
                    },
                    { count: added.ActivityTag, one: "new tag" },
                ]}
            />
        </>
    );
}
