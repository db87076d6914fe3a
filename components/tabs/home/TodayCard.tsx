import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Button } from "@/components/common/buttons/Button";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Card } from "@/components/common/card/Card";
import { Pill } from "@/components/common/chip/Pill";
import { TagNames } from "@/components/common/text/TagNames";
import { Text } from "@/components/common/text/Text";
import { colors, moodColors } from "@/constants/colors";
import { spacing } from "@/constants/layout";
import { describeDayAmounts } from "@/domain/amounts/amountWording";
import type { ActivityTag } from "@/domain/entities/activityTag";
import type { Amount } from "@/domain/entities/amount";
import type { MoodEntry } from "@/domain/entities/moodEntry";
import { describeFeelings } from "@/domain/feelings/feelingWording";
import { capitalise } from "@/domain/text/wording";
import { useCheckInWords } from "@/hooks/checkIn/useCheckInWords";

type Props = {
    latest: MoodEntry;
    /** All of today's check-ins. */
    checkIns: MoodEntry[];
    allTags: ActivityTag[];
    allAmounts: Amount[];
};

const MOST_PILLS = 4;

export function TodayCard({ latest, checkIns, allTags, allAmounts }: Props) {
    const navigation = useNavigation();
    const { time, tags, ownTags } = useCheckInWords(latest, allTags);
    const count = checkIns.length;
    const feelings = capitalise(describeFeelings(latest.feelings));
    const totals = describeDayAmounts(checkIns, allAmounts);
    const pills =
        totals.length > MOST_PILLS
            ? [
                  ...totals.slice(0, MOST_PILLS - 1),
                  `${totals.length - MOST_PILLS + 1} more`,
              ]
            : totals;
    const title = `Feeling ${latest.mood} today`;
    const detail = [time, count > 1 && `latest of ${count}`]
        .filter(Boolean)
        .join(" · ");

    return (
        <Card>
            <Touchable
                label={[title, feelings, detail, tags, ...totals]
                    .filter(Boolean)
                    .join(", ")}
                onPress={() => navigation.navigate("History")}
                style={styles.summary}
            >
                <MoodFace mood={latest.mood} size={56} />
                <View style={styles.words}>
                    <Text variant="heading" maxScale={1.4}>
                        {title}
                    </Text>
                    {feelings !== "" && (
                        <Text
                            variant="smallMedium"
                            color={moodColors[latest.mood]}
                            numberOfLines={2}
                        >
                            {feelings}
                        </Text>
                    )}
                    <Text variant="small" soft numberOfLines={2}>
                        {detail}
                        {detail !== "" && tags !== "" && " · "}
                        <TagNames tags={ownTags} />
                    </Text>
                    {totals.length > 0 && (
                        <View style={styles.totals}>
                            {pills.map((label, index) => (
                                <Pill
                                    key={index}
                                    label={label}
                                    color={colors.sky}
                                />
                            ))}
                        </View>
                    )}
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
    totals: {
        flexDirection: "row",
        flexWrap: "wrap",
        gap: spacing.xs,
        marginVertical: spacing.xs,
    },
    words: { flex: 1 },
});
