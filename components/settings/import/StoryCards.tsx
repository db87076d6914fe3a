import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Card } from "@/components/common/card/Card";
import { FigureTiles } from "@/components/common/card/FigureTiles";
import { Text } from "@/components/common/text/Text";
import { YearOfDots } from "@/components/tabs/home/history/YearOfDots";
import { spacing } from "@/constants/layout";
import { yearIn, yearOf } from "@/domain/dates/localDate";
import type { Story } from "@/domain/import/story";

type Props = {
    story: Story;
    /** Shown between the figures and the year. */
    children: ReactNode;
};

/** The figures of someone's check-ins, and their years as dots. */
export function StoryCards({ story, children }: Props) {
    const [year, setYear] = useState(story.fullestYear);
    const range = yearOf(year);
    const days = story.days.filter(day => yearIn(day.localDate) === year);

    function arrow(step: -1 | 1) {
        if (story.years.length === 1) return null;
        const next = story.years[story.years.indexOf(year) + step];
        return (
            <IconButton
                repeats
                icon={step < 0 ? "chevron-left" : "chevron-right"}
                label={step < 0 ? "Previous year" : "Next year"}
                disabled={!next}
                onPress={() => setYear(next ?? year)}
            />
        );
    }

    return (
        <>
            <FigureTiles
                figures={[
                    ...(story.length ? [story.length] : []),
                    {
                        count: story.days.length,
                        one: "day checked in",
                        many: "days checked in",
                    },
                    {
                        count: story.longestStreak,
                        one: "longest streak",
                        many: "longest streak",
                    },
                ]}
            />
            {children}
            <Card style={styles.year}>
                <View style={styles.pager}>
                    {arrow(-1)}
                    <Text
                        variant="strong"
                        role="heading"
                        center
                        style={styles.name}
                    >
                        Your {year}
                    </Text>
                    {arrow(1)}
                </View>
                <YearOfDots year={range} days={days} latest={story.span.to} />
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    year: {
        paddingHorizontal: spacing.sm,
        paddingVertical: spacing.sm,
        gap: 0,
    },
    pager: { flexDirection: "row", alignItems: "center" },
    name: { flex: 1, paddingVertical: spacing.sm },
});
