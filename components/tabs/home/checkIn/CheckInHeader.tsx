import { useState } from "react";
import type { Control } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { Touchable } from "@/components/common/buttons/Touchable";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { sizes, spacing } from "@/constants/layout";
import type { CheckInForm } from "@/domain/checkIn/checkInForm";
import { formatRelativeDay } from "@/domain/dates/format";
import { useMoment } from "@/hooks/checkIn/useMoment";
import { useToday } from "@/hooks/contexts";
import { useTimeFormat } from "@/hooks/dates/useTimeFormat";
import { MomentSheet } from "./MomentSheet";

type Props = { control: Control<CheckInForm>; isNew: boolean };

/** Its title is the day and time that the check-in is for, and a tap changes them. */
export function CheckInHeader({ control, isNew }: Props) {
    const today = useToday();
    const formatTime = useTimeFormat();
    const [isChoosing, setIsChoosing] = useState(false);
    const { moment, moveTo } = useMoment(control);
    const when = [
        formatRelativeDay(moment.localDate, today),
        moment.localTime && formatTime(moment.localTime),
    ]
        .filter(Boolean)
        .join(", ");

    return (
        <>
            <PageHeader close>
                <View
                    role="heading"
                    aria-label={isNew ? "Check in" : "Edit check-in"}
                    style={styles.shrinks}
                >
                    <Touchable
                        label={`${when}. Change the day or time`}
                        onPress={() => setIsChoosing(true)}
                        style={styles.title}
                    >
                        <Text
                            variant="button"
                            center
                            maxScale={1.3}
                            style={styles.shrinks}
                        >
                            {when}
                        </Text>
                        <Icon name="chevron-down" size={20} />
                    </Touchable>
                </View>
            </PageHeader>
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
    shrinks: { flexShrink: 1 },
    title: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.xs,
    },
});
