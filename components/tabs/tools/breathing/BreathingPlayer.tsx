import { StyleSheet } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Screen } from "@/components/common/screen/Screen";
import { Problem } from "@/components/common/text/Problem";
import { Text } from "@/components/common/text/Text";
import { NightGlow } from "@/components/tabs/tools/NightGlow";
import { StayAwake } from "@/components/tabs/tools/StayAwake";
import { spacing } from "@/constants/layout";
import type { BreathingChoice } from "@/database/repositories/toolSessions";
import { nameWithCounts } from "@/domain/tools/toolWording";
import { useBreathing } from "@/hooks/tools/useBreathing";
import { BreathCircle } from "./BreathCircle";
import { BreathingChoices } from "./BreathingChoices";
import { BREATHING_COLORS } from "./breathingColors";
import { BreathingCues } from "./BreathingCues";
import { BreathWords } from "./BreathWords";
import { CircleRoom } from "./CircleRoom";

type Props = { initial: BreathingChoice };

export function BreathingPlayer({ initial }: Props) {
    const session = useBreathing(initial);
    const { choice, status } = session;
    const color = BREATHING_COLORS[choice.kind];
    const buttons = {
        ready: { label: "Begin", icon: "play", onPress: session.play },
        running: {
            label: "Pause",
            icon: "pause",
            tone: "secondary",
            onPress: session.pause,
        },
        paused: { label: "Resume", icon: "play", onPress: session.play },
        over: {
            label: "Finish",
            busy: !session.problem,
            onPress: session.save,
        },
    } as const;

    return (
        <Screen
            backdrop={<NightGlow color={color} />}
            header={<PageHeader close title={nameWithCounts(choice.kind)} />}
            footer={
                <>
                    <Problem message={session.problem} center />
                    <Button {...buttons[status]} />
                </>
            }
            contentStyle={styles.content}
        >
            {status === "running" && <StayAwake />}
            <CircleRoom>
                {size => (
                    <BreathCircle
                        size={size}
                        color={color}
                        rhythm={session.rhythm}
                        time={session.time}
                        seconds={session.seconds}
                        isRunning={status === "running"}
                    />
                )}
            </CircleRoom>
            {status === "ready" ? (
                <BreathingChoices choice={choice} onChoose={session.choose} />
            ) : (
                <BreathWords
                    choice={choice}
                    breath={session.breath}
                    secondsLeft={session.secondsLeft}
                />
            )}
            <BreathingCues choice={choice} onChoose={session.choose} />
            {status === "ready" && (
                <Text variant="caption" soft center>
                    {choice.hasTones &&
                        "The tone rises as you breathe in and falls as you breathe out. "}
                    If you feel dizzy, stop and breathe as usual.
                </Text>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xs } });
