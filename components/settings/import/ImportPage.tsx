import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Button } from "@/components/common/buttons/Button";
import { TextButton } from "@/components/common/buttons/TextButton";
import { PageHeader } from "@/components/common/header/PageHeader";
import { Dialog } from "@/components/common/overlay/Dialog";
import { ProgressBar } from "@/components/common/progress/ProgressBar";
import { WorkInProgress } from "@/components/common/progress/WorkInProgress";
import { Screen } from "@/components/common/screen/Screen";
import { Text } from "@/components/common/text/Text";
import type { ImportWork } from "@/hooks/import/useImportWork";
import { useAnnounce } from "@/hooks/phone/useAnnounce";

/** "2 of 3". */
export type Position = { step: number; of: number };

type Props = {
    work: ImportWork;
    position?: Position;
    /** Spoken on arrival, since one screen holds all the steps. */
    announcement?: string;
    /** It gives way to the progress bar while work is under way. */
    action: ReactNode;
    fixed?: boolean;
    children: ReactNode;
};

export function ImportPage({
    work,
    position,
    announcement,
    action,
    fixed,
    children,
}: Props) {
    const { status, problem, cancel, clearProblem } = work;
    useAnnounce(announcement);
    // Not in the footer, where a finger on its way to Stop would press the
    // button that appears when the work ends.
    const stop = status && (
        <TextButton label="Stop" onPress={cancel} style={styles.corner} />
    );
    const count = position && (
        <Text variant="small" soft maxScale={1.2} style={styles.corner}>
            {position.step} of {position.of}
        </Text>
    );
    return (
        <Screen
            fixed={fixed}
            header={<PageHeader title="Import" right={stop ?? count} />}
            footer={status ? <WorkInProgress {...status} /> : action}
        >
            {position && (
                <ProgressBar
                    label="Steps so far"
                    fraction={position.step / position.of}
                />
            )}
            {children}
            {problem ? (
                <Dialog
                    title="That didn't work"
                    message={problem}
                    onClose={clearProblem}
                >
                    <Button label="OK" onPress={clearProblem} />
                </Dialog>
            ) : null}
        </Screen>
    );
}

const styles = StyleSheet.create({
    corner: { paddingHorizontal: 10 },
});
