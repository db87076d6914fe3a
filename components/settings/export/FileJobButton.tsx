import type { ComponentProps } from "react";
import { Button } from "@/components/common/buttons/Button";
import { WorkInProgress } from "@/components/common/progress/WorkInProgress";
import { Problem } from "@/components/common/text/Problem";
import type { FileJob } from "@/hooks/export/useFileJob";

type Props = ComponentProps<typeof Button> & { job: FileJob };

/**
 * A button that turns into its job's progress. It is not a dialog, because iOS
 * closes a share sheet together with the dialog that it opened over.
 */
export function FileJobButton({ job, ...button }: Props) {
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
            <Button {...button} />
            <Problem message={problem} center />
        </>
    );
}
