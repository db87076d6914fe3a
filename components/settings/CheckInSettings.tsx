import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { TimeSheet } from "@/components/common/picker/TimeSheet";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SwitchRow } from "@/components/common/rows/SwitchRow";
import { colors } from "@/constants/colors";
import type { ClockTime } from "@/domain/dates/localDate";
import { MOST_REMINDER_TIMES } from "@/domain/entities/settings";
import { suggestAnotherTime } from "@/domain/reminder/reminder";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";
import { useReminder } from "@/hooks/reminder/useReminder";
import { NextStepSwitch } from "./NextStepSwitch";
import { NotificationsOffNotice } from "./NotificationsOffNotice";

const PLACES = ["First", "Second", "Third"];

export function CheckInSettings() {
    const navigation = useNavigation();
    const formatTime = useTimeFormat();
    const { isOn, times, change, atOrAround, ...reminder } = useReminder();
    const [editing, setEditing] = useState<ClockTime | "new" | null>(null);
    const otherTimes = times.filter(time => time !== editing);
    const isSingle = times.length === 1;

    return (
        <>
            <RowGroup title="Checking in">
                <SwitchRow
                    icon="bell"
                    color={colors.moon}
                    title="Daily reminder"
                    value={isOn}
                    onChange={value => change({ isOn: value })}
                />
                {isOn &&
                    times.map((time, index) => (
                        <Row
                            key={PLACES[index]}
                            icon="clock-outline"
                            color={colors.moon}
                            title={
                                isSingle
                                    ? "Reminder time"
                                    : `${PLACES[index]} reminder`
                            }
                            detail={
                                atOrAround === "at"
                                    ? formatTime(time)
                                    : `Around ${formatTime(time)}`
                            }
                            onPress={() => setEditing(time)}
                        />
                    ))}
                {isOn && times.length < MOST_REMINDER_TIMES && (
                    <Row
                        icon="plus"
                        color={colors.moon}
                        title="Add another time"
                        onPress={() => setEditing("new")}
                    />
                )}
                {isOn && (
                    <SwitchRow
                        icon="check"
                        color={colors.moon}
                        title="Only if I haven't checked in"
                        detail={
                            isSingle
                                ? undefined
                                : "One check-in skips the rest of that day's reminders"
                        }
                        value={reminder.onlyWithoutCheckIn}
                        onChange={value =>
                            change({ onlyWithoutCheckIn: value })
                        }
                    />
                )}
                <Row
                    icon="tag"
                    title="Your tags"
                    detail="Pin, group, rename or merge"
                    onPress={() => navigation.navigate("Tags")}
                />
                <Row
                    icon="counter"
                    color={colors.sky}
                    title="Your amounts"
                    detail="Hours slept, coffee or any number"
                    onPress={() => navigation.navigate("Amounts")}
                />
                <NextStepSwitch />
            </RowGroup>
            {reminder.isBlocked && <NotificationsOffNotice />}
            {editing && (
                <TimeSheet
                    title={`Remind me ${atOrAround}`}
                    initial={
                        editing === "new" ? suggestAnotherTime(times) : editing
                    }
                    onChoose={time => change({ times: [...otherTimes, time] })}
                    onRemove={
                        editing === "new" || isSingle
                            ? undefined
                            : () => change({ times: otherTimes })
                    }
                    onClose={() => setEditing(null)}
                />
            )}
        </>
    );
}
