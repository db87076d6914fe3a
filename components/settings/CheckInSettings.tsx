import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { TimeSheet } from "@/components/common/picker/TimeSheet";
import { Row } from "@/components/common/rows/Row";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { SwitchRow } from "@/components/common/rows/SwitchRow";
import { colors } from "@/constants/colors";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";
import { SUGGESTED_REMINDER, useReminder } from "@/hooks/reminder/useReminder";
import { NotificationsOffNotice } from "./NotificationsOffNotice";

export function CheckInSettings() {
    const navigation = useNavigation();
    const formatTime = useTimeFormat();
    const { time, set, isBlocked } = useReminder();
    const [isChoosing, setIsChoosing] = useState(false);

    return (
        <>
            <RowGroup title="Checking in">
                <SwitchRow
                    icon="bell"
                    color={colors.moon}
                    title="Daily reminder"
                    value={time !== null}
                    onChange={isOn => set(isOn ? SUGGESTED_REMINDER : null)}
                />
                {time !== null && (
                    <Row
                        icon="clock-outline"
                        color={colors.moon}
                        title="Reminder time"
                        detail={formatTime(time)}
                        onPress={() => setIsChoosing(true)}
                    />
                )}
                <Row
                    icon="tag"
                    title="Your tags"
                    detail="Archive any, rename your own"
                    onPress={() => navigation.navigate("Tags")}
                />
            </RowGroup>
            {isBlocked && <NotificationsOffNotice />}
            {isChoosing && time !== null && (
                <TimeSheet
                    title="Remind me at"
                    initial={time}
                    onChoose={set}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}
