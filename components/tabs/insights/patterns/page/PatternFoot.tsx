import { TagExperiments } from "@/components/tabs/insights/experiments/TagExperiments";
import { TestItTile } from "@/components/tabs/insights/experiments/TestItTile";
import { GoalTile } from "@/components/tabs/journal/goals/GoalTile";
import { hasGap, isFirm } from "@/domain/patterns/finding";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { NextSteps } from "./NextSteps";
import { TalkTile } from "./TalkTile";

type Props = { pattern: Pattern };

/**
 * Where a pattern's page meets the rest of the app. Cards, such as an
 * experiment's verdict, go above `NextSteps`, and tiles go inside it.
 */
export function PatternFoot({ pattern }: Props) {
    const { subject, lead } = pattern;
    const isLower = (lead.r ?? 0) < 0;
    const tellsOfLink = lead.status === "link" || hasGap(lead);
    return (
        <>
            <TagExperiments tagId={subject.id} />
            <NextSteps>
                <GoalTile
                    subjectId={subject.id}
                    isLower={isLower}
                    isInDoubt={tellsOfLink && !isFirm(lead)}
                />
                {!isLower && <TestItTile tagId={subject.id} />}
                <TalkTile pattern={pattern} />
            </NextSteps>
        </>
    );
}
