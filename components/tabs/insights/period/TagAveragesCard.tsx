import { useState } from "react";
import { View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { TitledCard } from "@/components/tabs/insights/TitledCard";
import { notableTags, type PeriodSummary } from "@/domain/insights/period";
import { describeTagAverages } from "@/domain/insights/periodWording";
import { TagAverageRow } from "./TagAverageRow";

type Props = { period: PeriodSummary };

export function TagAveragesCard({ period }: Props) {
    const [showsAll, setShowsAll] = useState(false);
    const notable = notableTags(period.tags);
    const shown = showsAll ? period.tags : notable;
    return (
        <TitledCard
            title="Average mood by tag"
            sentence={describeTagAverages(period)}
        >
            {shown.length > 0 && (
                <View>
                    {shown.map(each => (
                        <TagAverageRow key={each.tag.id} {...each} />
                    ))}
                    {notable.length < period.tags.length && (
                        <TextButton
                            small
                            label={
                                showsAll
                                    ? "Show fewer"
                                    : `Show all ${period.tags.length}`
                            }
                            onPress={() => setShowsAll(!showsAll)}
                        />
                    )}
                </View>
            )}
        </TitledCard>
    );
}
