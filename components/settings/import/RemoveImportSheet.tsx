import { undoImport } from "@/actions/import/undoImport";
import { Button } from "@/components/common/buttons/Button";
import { FactList } from "@/components/common/card/FactList";
import { Sheet } from "@/components/common/overlay/Sheet";
import { WorkInProgress } from "@/components/common/progress/WorkInProgress";
import { Problem } from "@/components/common/text/Problem";
import { colors } from "@/constants/colors";
import { formatDay, formatSpan } from "@/domain/dates/format";
import { toLocalDate } from "@/domain/dates/localDate";
import type { PastImport } from "@/domain/import/pastImport";
import { describeKept, describeRemoval } from "@/domain/import/remarks";
import { useLongAction } from "@/hooks/actions/useLongAction";
import { useToday } from "@/hooks/contexts";
import { toast } from "@/hooks/toast/toast";

type Props = { past: PastImport; onClose: () => void };

export function RemoveImportSheet({ past, onClose }: Props) {
    const day = formatDay(toLocalDate(new Date(past.importedAt)), useToday());
    const { run, cancel, fraction, problem } = useLongAction(
        async (context, progress) => {
            const kept = await undoImport(context, past, progress);
            onClose();
            toast(describeKept(kept));
        },
        { failure: "Nothing was removed. Please try again." }
    );
    function close() {
        cancel();
        onClose();
    }

    return (
        <Sheet
            title="Remove this import?"
            onClose={close}
            footer={
                fraction === null ? (
                    <>
                        <Problem center message={problem} />
                        <Button
                            label="Remove it"
                            tone="danger"
                            onPress={() => run()}
                        />
                        <Button
                            label="Keep it"
                            tone="quiet"
                            small
                            onPress={close}
                        />
                    </>
                ) : (
                    <WorkInProgress label="Removing" fraction={fraction} />
                )
            }
        >
            <FactList
                facts={[
                    {
                        icon: "tray-arrow-down",
                        color: colors.sky,
                        title: past.fileName,
                        detail: `From ${past.app ?? "a table"} · ${day}`,
                    },
                    {
                        icon: "undo",
                        color: colors.rose,
                        title: past.span
                            ? formatSpan(past.span)
                            : "What changes",
                        detail: describeRemoval(past),
                    },
                    {
                        icon: "check",
                        title: "Your edits stay",
                        detail: "A check-in that you have edited since stays as it is. So does one that a later import has filled in or replaced.",
                    },
                ]}
            />
        </Sheet>
    );
}
