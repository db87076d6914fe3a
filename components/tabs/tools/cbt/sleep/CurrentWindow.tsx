import { useState } from "react";
import { StyleSheet } from "react-native";
import { stopSleepWindow } from "@/actions/cbt/sleepWindow";
import { TextButton } from "@/components/common/buttons/TextButton";
import { ConfirmDialog } from "@/components/common/overlay/ConfirmDialog";
import { Text } from "@/components/common/text/Text";
import { Caution } from "@/components/tabs/tools/cbt/parts/Caution";
import { spacing } from "@/constants/layout";
import { programmeColors } from "@/constants/programmeColors";
import { SLEEP_WARNINGS, WINDOW_REMINDER } from "@/data/cbt/sleepWording";
import type { SleepPlan } from "@/domain/cbt/sleep/sleepPlan";
import { useAction } from "@/hooks/actions/useAction";
import { toast } from "@/hooks/toast/toast";
import { WarningSignCaution } from "./WarningSignCaution";
import { WindowCard } from "./WindowCard";

type Props = { plan: SleepPlan };

/** The sleep window that is in force, or else the warning that rules one out. */
export function CurrentWindow({ plan: { warning, window } }: Props) {
    const [isAsking, setIsAsking] = useState(false);
    const stopping = useAction(stopSleepWindow, {
        onDone: () => toast("Window stopped"),
    });

    if (warning === "warning-sign") return <WarningSignCaution />;
    if (warning) return <Caution message={SLEEP_WARNINGS[warning]} />;
    if (!window) return null;
    return (
        <WindowCard label="Your sleep window" window={window}>
            <Text variant="small" soft>
                {WINDOW_REMINDER}
            </Text>
            <TextButton
                small
                label="Stop this window"
                color={programmeColors.insomnia}
                onPress={() => setIsAsking(true)}
                style={styles.stop}
            />
            {isAsking && (
                <ConfirmDialog
                    title="Stop your sleep window?"
                    message="Go back to your usual hours from tonight. Sessions 3 to 5 can suggest a new window later."
                    confirmLabel="Stop"
                    cancelLabel="Keep it"
                    onConfirm={() => {
                        setIsAsking(false);
                        stopping.run();
                    }}
                    onClose={() => setIsAsking(false)}
                />
            )}
        </WindowCard>
    );
}

const styles = StyleSheet.create({
    stop: {
        alignSelf: "flex-start",
        maxWidth: "100%",
        marginBottom: -spacing.sm,
    },
});
