import { useState } from "react";
import { IconButton } from "@/components/common/buttons/IconButton";
import { Calendar } from "@/components/common/calendar/Calendar";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { SegmentedControl } from "@/components/common/segmented/SegmentedControl";
import { Loaded } from "@/components/common/states/Loaded";
import { DayTimeline } from "@/components/tabs/home/history/DayTimeline";
import { JumpSheet } from "@/components/tabs/home/history/JumpSheet";
import { PeriodPager } from "@/components/tabs/home/history/PeriodPager";
import { YearOfDots } from "@/components/tabs/home/history/YearOfDots";
import type { LocalDate } from "@/domain/dates/localDate";
import { useHistory } from "@/hooks/history/useHistory";
import type { ScreenProps } from "@/navigation/routes";

const PERIODS = [
    { value: "week", label: "Week" },
    { value: "month", label: "Month" },
    { value: "year", label: "Year" },
] as const;

export function HistoryScreen({ route, navigation }: ScreenProps<"History">) {
    const {
        period,
        setPeriod,
        date,
        setDate,
        range,
        moods,
        withOtherRecords,
        title,
        bounds,
        hasNext,
        turn,
    } = useHistory(route.params?.date);
    const [isJumping, setIsJumping] = useState(false);

    function openMonth(day: LocalDate) {
        setDate(day);
        setPeriod("month");
    }

    return (
        <Screen
            header={
                <PageHeader
                    title="History"
                    right={
                        <IconButton
                            icon="magnify"
                            label="Search"
                            onPress={() => navigation.navigate("Search")}
                        />
                    }
                />
            }
        >
            <SegmentedControl
                label="Period"
                options={PERIODS}
                value={period}
                onChange={setPeriod}
            />
            <PeriodPager
                period={period}
                title={title}
                hasNext={hasNext}
                onTurn={turn}
                onJump={() => setIsJumping(true)}
            >
                {moods.isError ? (
                    <Loaded query={moods}>{() => null}</Loaded>
                ) : period === "year" ? (
                    <YearOfDots
                        days={moods.data}
                        year={range}
                        latest={bounds.to}
                        onOpen={openMonth}
                    />
                ) : (
                    <Calendar
                        range={range}
                        selected={date}
                        onSelect={setDate}
                        withOtherRecords={withOtherRecords}
                    />
                )}
            </PeriodPager>
            {period !== "year" && !moods.isError && <DayTimeline date={date} />}
            {isJumping && (
                <JumpSheet
                    initial={date}
                    bounds={bounds}
                    onJump={setDate}
                    onClose={() => setIsJumping(false)}
                />
            )}
        </Screen>
    );
}
