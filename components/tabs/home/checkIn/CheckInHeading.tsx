import { useState } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/common/chip/Chip";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import {
    type CheckInForm,
    eveningBefore,
    type Moment,
} from "@/domain/checkIn/checkInForm";
import { formatRelativeDay } from "@/domain/dates/format";
import { useToday } from "@/hooks/contexts";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";
import { MomentSheet } from "./MomentSheet";
import { TimeNowOffer } from "./TimeNowOffer";
import { YesterdayOffer } from "./YesterdayOffer";

type Props = {
    control: Control<CheckInForm>;
    isNew: boolean;
    begunAt: Moment | null;
};

/** Names the mood, and the day and time that the check-in is for. */
export function CheckInHeading({ control, isNew, begunAt }: Props) {
    const today = useToday();
    const formatTime = useTimeFormat();
    const [isChoosing, setIsChoosing] = useState(false);
    const mood = useWatch({ control, name: "mood" });
    const date = useController({ control, name: "localDate" }).field;
    const time = useController({ control, name: "localTime" }).field;

    const moment = { localDate: date.value, localTime: time.value };
    const when = [
        formatRelativeDay(moment.localDate, today),
        moment.localTime && formatTime(moment.localTime),
    ]
        .filter(Boolean)
        .join(", ");
    const evening = isNew ? eveningBefore(moment, today) : null;
    const isAsBegun =
        begunAt?.localDate === moment.localDate &&
        begunAt.localTime === moment.localTime;

    function moveTo({ localDate, localTime }: Moment) {
        date.onChange(localDate);
        time.onChange(localTime);
    }

    return (
        <>
            <View style={styles.heading}>
                <Text variant="headline" role="heading" style={styles.feeling}>
                    {mood ? `Feeling ${mood}` : "How are you?"}
                </Text>
                <Chip
                    label={when}
                    spokenLabel={`${when}. Change the day or time`}
                    endIcon="chevron-down"
                    onPress={() => setIsChoosing(true)}
                />
            </View>
            {evening && (
                <YesterdayOffer
                    date={evening.localDate}
                    onAccept={() => moveTo(evening)}
                />
            )}
            {isAsBegun && <TimeNowOffer begunAt={moment} onAccept={moveTo} />}
            {isChoosing && (
                <MomentSheet
                    initial={moment}
                    onChoose={moveTo}
                    onClose={() => setIsChoosing(false)}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    heading: {
        flexDirection: "row",
        flexWrap: "wrap",
        alignItems: "center",
        justifyContent: "space-between",
        rowGap: spacing.sm,
    },
    // As wide as the longest mood, so that choosing a face never moves the form.
    feeling: { minWidth: 168 },
});
