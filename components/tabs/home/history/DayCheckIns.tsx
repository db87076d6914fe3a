import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Frog } from "@/components/common/art/Frog";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Card } from "@/components/common/card/Card";
import { Loaded } from "@/components/common/states/Loaded";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { formatDay, keepDatesWhole } from "@/domain/dates/format";
import type { LocalDate } from "@/domain/dates/localDate";
import { useCheckInsOn } from "@/hooks/checkIn/useCheckIns";
import { useToday } from "@/hooks/contexts";
import { CheckInCard } from "./CheckInCard";

type Props = { date: LocalDate };

export function DayCheckIns({ date }: Props) {
    const navigation = useNavigation();
    const today = useToday();
    const day = formatDay(date, today);

    return (
        <>
            <View style={styles.header}>
                <Text
                    variant="strong"
                    role="heading"
                    maxScale={1.6}
                    style={styles.words}
                >
                    {keepDatesWhole(day)}
                </Text>
                {date <= today && (
                    <TextButton
                        icon="plus"
                        label="Add"
                        spokenLabel={`Add a check-in for ${day}`}
                        onPress={() => navigation.navigate("CheckIn", { date })}
                    />
                )}
            </View>
            <Loaded query={useCheckInsOn(date)}>
                {checkIns =>
                    checkIns.length > 0 ? (
                        checkIns.map(checkIn => (
                            <CheckInCard key={checkIn.id} checkIn={checkIn} />
                        ))
                    ) : (
                        <Card style={styles.quiet}>
                            <Frog pose="calm" size={44} />
                            <Text soft style={styles.words}>
                                {date === today
                                    ? "No check-in yet today."
                                    : "No check-in on this day. You can still add one."}
                            </Text>
                        </Card>
                    )
                }
            </Loaded>
        </>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.sm,
        marginVertical: -spacing.xs,
    },
    words: { flex: 1 },
    quiet: { flexDirection: "row", alignItems: "center", gap: spacing.card },
});
