import { StyleSheet, View } from "react-native";
import type { NamedTag } from "@/actions/reports/readWeek";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { tagLabel } from "@/domain/entities/activityTag";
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
                        {tagLabel(tag)}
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
