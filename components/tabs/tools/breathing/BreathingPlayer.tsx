import { StyleSheet } from "react-native";
import { spacing } from "../../../../constants/layout";
import { BREATHING_WORDS } from "../../../../data/tools/breathingWords";
import type { BreathingChoice } from "../../../../database/repositories/toolSessions";
import { useBreathing } from "../../../../hooks/tools/useBreathing";
import { Button } from "../../../common/buttons/Button";
import { IconButton } from "../../../common/buttons/IconButton";
import { PageHeader } from "../../../common/header/PageHeader";
import { Screen } from "../../../common/screen/Screen";
import { Problem } from "../../../common/text/Problem";
import { NightGlow } from "../NightGlow";
import { StayAwake } from "../StayAwake";
import { BreathCircle } from "./BreathCircle";
import { BreathingChoices } from "./BreathingChoices";
import { BREATHING_COLORS } from "./breathingColors";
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
            header={
                <PageHeader
                    close
                    title={BREATHING_WORDS[choice.kind].title}
                    right={
                        <IconButton
                            icon={choice.vibrates ? "vibrate" : "vibrate-off"}
                            label={`Turn vibration ${choice.vibrates ? "off" : "on"}`}
                            onPress={() =>
                                session.choose({ vibrates: !choice.vibrates })
                            }
                        />
                    }
                />
            }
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
        </Screen>
    );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.xs } });
