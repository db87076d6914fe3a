import { StyleSheet, View } from "react-native";
import { DayMark } from "@/components/common/calendar/DayMark";
import { spacing } from "@/constants/layout";
import { moodShown } from "@/domain/mood/moodScale";
import { RULES } from "@/domain/patterns/rules";

type Props = {
    /** One for each day logged so far. */ moods: readonly number[];
};

const PLACES = Array.from({ length: RULES.minDays }, (_, place) => place);

/** The days that patterns need, each filled with its face once it is logged. */
export function FirstDays({ moods }: Props) {
    return (
        <View
            accessible
            role="progressbar"
            aria-label="Days logged towards your first patterns"
            aria-valuemin={0}
            aria-valuemax={RULES.minDays}
            aria-valuenow={moods.length}
            style={styles.days}
        >
            {PLACES.map(place => {
                const score = moods[place];
                return (
                    <View key={place} style={styles.day}>
                        <DayMark
                            mood={
                                score === undefined
                                    ? undefined
                                    : moodShown(score)
                            }
                            isToday={place === moods.length}
                            size={32}
                        />
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    days: {
        alignSelf: "stretch",
        flexDirection: "row",
        flexWrap: "wrap",
        justifyContent: "space-between",
        rowGap: spacing.xs,
    },
    day: { width: "14%", alignItems: "center" },
});
