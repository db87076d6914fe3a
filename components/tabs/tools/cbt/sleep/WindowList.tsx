import { useState } from "react";
import { deleteSleepWindow } from "@/actions/cbt/sleepWindow";
import { IconButton } from "@/components/common/buttons/IconButton";
import { DeleteDialog } from "@/components/common/overlay/DeleteDialog";
import { RowContent } from "@/components/common/rows/RowContent";
import { RowGroup } from "@/components/common/rows/RowGroup";
import { colors } from "@/constants/colors";
import { WINDOW_ENDINGS } from "@/data/cbt/sleepWording";
import { formatSleepWindow } from "@/domain/cbt/describeAnswer";
import { formatDate, keepDatesWhole } from "@/domain/dates/format";
import type { SleepWindow, WindowHours } from "@/domain/entities/sleepWindow";
import { useServices } from "@/hooks/contexts";
import { toast } from "@/hooks/toast/toast";

type Props = {
    /** Newest first. */
    windows: SleepWindow[];
    /** The newest window's hours, if it is still in force. */
    standing: WindowHours | null;
};

export function WindowList({ windows, standing }: Props) {
    const uses24Hours = useServices().locale.uses24Hours();
    const [idToDelete, setIdToDelete] = useState<string | null>(null);

    function row(window: SleepWindow, index: number) {
        const hours = index === 0 ? standing : null;
        const day = formatDate(window.since, "medium");
        const ending = window.endReason
            ? WINDOW_ENDINGS[window.endReason]
            : "It has ended.";
        return (
            <RowContent
                key={window.id}
                title={keepDatesWhole(
                    formatSleepWindow(hours ?? window, uses24Hours)
                )}
                detail={`Begun on ${keepDatesWhole(day)}. ${hours ? "You are keeping it now." : ending}`}
            >
                <IconButton
                    icon="trash-can-outline"
                    label={`Delete the window of ${day}`}
                    color={colors.textSoft}
                    onPress={() => setIdToDelete(window.id)}
                />
            </RowContent>
        );
    }

    return (
        <>
            {windows.length > 0 && (
                <RowGroup title="Sleep windows">{windows.map(row)}</RowGroup>
            )}
            {idToDelete && (
                <DeleteDialog
                    title="Delete this window?"
                    message="It ends, and leaves this list for good. A session that you finished with it still shows its hours."
                    action={context => deleteSleepWindow(context, idToDelete)}
                    onDeleted={() => toast("Window deleted")}
                    onClose={() => setIdToDelete(null)}
                />
            )}
        </>
    );
}
