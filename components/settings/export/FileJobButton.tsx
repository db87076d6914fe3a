import { Button } from "@/components/common/buttons/Button";
import { WorkInProgress } from "@/components/common/progress/WorkInProgress";
import { Revealed } from "@/components/common/screen/Revealed";
import { Problem } from "@/components/common/text/Problem";
import { useServices } from "@/hooks/contexts";
import type { Destination, FileJob } from "@/hooks/export/useFileJob";

type Props = {
    label: string;
    disabled?: boolean;
    job: FileJob;
    onPress: (to: Destination) => void;
};

/**
 * A button that turns into its job's progress. It is not a dialog, because iOS
 * closes a share sheet together with the dialog that it opened over.
 */
export function FileJobButton({ label, disabled, job, onPress }: Props) {
    const { files } = useServices();
    const { fraction, problem, cancel } = job;
    if (fraction !== null)
        return (
            <WorkInProgress
                label="Making your file"
                fraction={fraction}
                onStop={cancel}
            />
        );
    return (
        <>
            <Button
                label={label}
                icon="export-variant"
                disabled={disabled}
                onPress={() => onPress("shareSheet")}
            />
            {files.pickFolder && (
                <Button
                    label="Save to a folder"
                    icon="folder-outline"
                    tone="secondary"
                    small
                    disabled={disabled}
                    onPress={() => onPress("folder")}
                />
            )}
            {problem && (
                <Revealed>
                    <Problem message={problem} center />
                </Revealed>
            )}
        </>
    );
}
