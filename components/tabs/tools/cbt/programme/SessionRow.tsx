import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { TextButton } from "@/components/common/buttons/TextButton";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { colors, tint } from "@/constants/colors";
import { radius, spacing } from "@/constants/layout";
import type { SessionProgress } from "@/domain/cbt/progress";
import { describeSessionStatus } from "@/domain/cbt/progressWording";
import { useFinishCounts } from "@/hooks/cbt/useProgress";
import { useIsLargeText, useToday } from "@/hooks/contexts";

type Props = { progress: SessionProgress; color: string };

const MARK_SIZE = 36;

export function SessionRow({ progress, color }: Props) {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const { programId, sessionId, session, number, isLocked, isUnderWay } =
        progress;
    const isDone = progress.lastFinishedOn !== null;
    const timesFinished = useFinishCounts(programId)?.[sessionId];
    const status = describeSessionStatus(progress, useToday(), timesFinished);
    const spoken = [
        `Session ${number}`,
        session.title,
        status,
        isLocked && "Locked",
        session.summary,
    ];

    const key = { programId, sessionId };
    const opensReview = isDone || (isLocked && isUnderWay);

    function open() {
        if (opensReview) navigation.navigate("SessionReview", key);
        else if (isLocked)
            navigation.navigate("Paywall", { reason: "allSessions" });
        else navigation.navigate("Session", key);
    }

    const words = (
        <View style={[styles.words, isLargeText && styles.ownLine]}>
            <Text variant="strong">{session.title}</Text>
            <Text variant="small" soft>
                {session.summary}
            </Text>
            {status ? (
                <Text variant="captionStrong" color={color}>
                    {status}
                </Text>
            ) : null}
        </View>
    );

    return (
        <>
            <Touchable
                label={spoken.filter(Boolean).join(", ")}
                onPress={open}
                style={[styles.row, isLargeText && styles.stacked]}
            >
                <View
                    style={[
                        styles.mark,
                        { backgroundColor: isDone ? color : tint(color) },
                    ]}
                >
                    {isDone ? (
                        <Icon
                            name="check-bold"
                            size={18}
                            color={colors.onAccent}
                        />
                    ) : (
                        <Text variant="strong" color={color} maxScale={1.3}>
                            {number}
                        </Text>
                    )}
                </View>
                {!isLargeText && words}
                <Icon
                    name={isLocked ? "lock-outline" : "chevron-right"}
                    color={isLocked ? colors.moon : colors.textSoft}
                />
                {isLargeText && words}
            </Touchable>
            {isUnderWay && !opensReview && (
                <TextButton
                    small
                    label="See your answers so far"
                    spokenLabel={`See your answers so far to session ${number}`}
                    onPress={() => navigation.navigate("SessionReview", key)}
                    style={[styles.soFar, !isLargeText && styles.underWords]}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: "row",
        alignItems: "center",
        gap: spacing.gap,
        paddingHorizontal: spacing.card,
        paddingVertical: spacing.gap,
    },
    mark: {
        width: MARK_SIZE,
        height: MARK_SIZE,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: radius.round,
    },
    stacked: { flexWrap: "wrap", justifyContent: "space-between" },
    words: { flexGrow: 1, flexBasis: 0, gap: 2 },
    soFar: {
        alignSelf: "flex-start",
        maxWidth: "100%",
        paddingHorizontal: spacing.card,
    },
    underWords: { marginLeft: MARK_SIZE + spacing.gap },
    ownLine: { flexBasis: "100%" },
});
