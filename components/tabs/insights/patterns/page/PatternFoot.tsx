import { StyleSheet, View } from "react-native";
import { TagExperiments } from "@/components/tabs/insights/experiments/TagExperiments";
import { TestItTile } from "@/components/tabs/insights/experiments/TestItTile";
import { GoalTile } from "@/components/tabs/journal/goals/GoalTile";
import { spacing } from "@/constants/layout";
import { hasGap, isFirm } from "@/domain/patterns/finding";
import type { Pattern } from "@/domain/patterns/report/patternReport";
import { TalkTile } from "./TalkTile";

type Props = { pattern: Pattern };

/** Where a pattern's page meets the rest of the app: its experiments, and what the user can do about it. */
export function PatternFoot({ pattern }: Props) {
    const { subject, lead } = pattern;
    const isLower = (lead.r ?? 0) < 0;
    const tellsOfLink = lead.status === "link" || hasGap(lead);
    return (
        <>
            <TagExperiments tagId={subject.id} />
            <View style={styles.tiles}>
                <GoalTile
                    subjectId={subject.id}
                    isLower={isLower}
                    isInDoubt={tellsOfLink && !isFirm(lead)}
                />
                {!isLower && <TestItTile tagId={subject.id} />}
                <TalkTile pattern={pattern} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    tiles: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: spacing.gap,
        marginTop: "auto",
    },
});
