import { StyleSheet, View } from "react-native";
import type { NamedTag } from "@/actions/reports/readWeek";
import { Card } from "@/components/common/card/Card";
import { TagNames } from "@/components/common/text/TagNames";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { formatMood } from "@/domain/mood/formatMood";
import { countOf } from "@/domain/text/wording";

type Props = { title: string; color: string; tags: readonly NamedTag[] };

export function RankedTagsCard({ title, color, tags }: Props) {
    return (
        <Card style={styles.card}>
            <Text variant="caption" soft role="heading">
                {title}
            </Text>
            {tags.length === 0 && (
                <Text variant="medium">No tag in particular</Text>
            )}
            {tags.map(tag => (
                <View key={tag.id} accessible>
                    <Text variant="strong" color={color}>
                        <TagNames tags={[tag]} variant="strong" />
                    </Text>
                    <Text variant="caption" soft>
                        {countOf(tag.days, "day")} · mood{" "}
                        {formatMood(tag.average)}
                    </Text>
                </View>
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: spacing.xs },
});
