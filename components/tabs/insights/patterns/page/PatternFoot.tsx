import { TagExperiments } from "@/components/tabs/insights/experiments/TagExperiments";
import { TestItTile } from "@/components/tabs/insights/experiments/TestItTile";
import { GoalTile } from "@/components/tabs/journal/goals/GoalTile";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { NextSteps } from "./NextSteps";
import { TalkTile } from "./TalkTile";

type Props = { pattern: Pattern };

/**
 * Where a pattern's page meets the rest of the app. Cards, such as an
 * experiment's verdict, go above `NextSteps`, and tiles go inside it.
 */
export function PatternFoot({ pattern }: Props) {
    return (
        <>
            <TagExperiments tagId={pattern.subject.id} />
            <NextSteps>
                <GoalTile
                    subjectId={pattern.subject.id}
                    isLower={(pattern.lead.r ?? 0) < 0}
                />
                {(pattern.lead.r ?? 0) >= 0 && (
                    <TestItTile tagId={pattern.subject.id} />
                )}
                <TalkTile pattern={pattern} />
            </NextSteps>
        </>
    );
}
