import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Button } from "@/components/common/buttons/Button";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import type { ActivityTag } from "@/domain/entities/activityTag";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { useCheckInWords } from "@/hooks/checkIn/useCheckInWords";

type Props = { latest: MoodEntry; count: number; allTags: ActivityTag[] };

export function TodayCard({ latest, count, allTags }: Props) {
    const navigation = useNavigation();
    const { time, tags } = useCheckInWords(latest, allTags);
    const title = `Feeling ${latest.mood} today`;
    const detail = [time, count > 1 && `latest of ${count}`, tags]
        .filter(Boolean)
        .join(" · ");

    return (
        <Card>
            <Touchable
                label={`${title}, ${detail}`}
                onPress={() => navigation.navigate("History")}
                style={styles.summary}
            >
                <MoodFace mood={latest.mood} size={56} />
                <View style={styles.words}>
                    <Text variant="heading" maxScale={1.4}>
                        {title}
                    </Text>
                    <Text variant="small" soft numberOfLines={2}>
                        {detail}
                    </Text>
                </View>
            </Touchable>
            <Button
                small
                tone="secondary"
                icon="plus"
                label="Check in again"
                onPress={() => navigation.navigate("CheckIn")}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    summary: { flexDirection: "row", alignItems: "center", gap: spacing.gap },
    words: { flex: 1 },
});
