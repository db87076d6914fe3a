import { useNavigation } from "@react-navigation/native";
import { Card } from "@/components/common/card/Card";
import { WeekdayBars } from "@/components/common/charts/WeekdayBars";
import { Text } from "@/components/common/text/Text";
import { eachDay, type LocalDate, weekOf } from "@/domain/dates/localDate";
import { describeBasis } from "@/domain/reports/reportWording";
import type { ReportDay } from "@/domain/reports/week";
import { useRoomForWeek } from "@/hooks/layout/useRoomForWeek";

type Props = { weekStart: LocalDate; days: readonly ReportDay[] };

export function DaysCard({ weekStart, days }: Props) {
    const navigation = useNavigation();
    const room = useRoomForWeek();
    return (
        <Card style={room}>
            <WeekdayBars
                days={eachDay(weekOf(weekStart)).map(date => ({
                    date,
                    average:
                        days.find(day => day.localDate === date)?.average ??
                        null,
                }))}
                onPressDay={date => navigation.navigate("History", { date })}
            />
            <Text variant="caption" soft center>
                {describeBasis(days)}
            </Text>
        </Card>
    );
}
