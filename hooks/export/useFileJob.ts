import { useIsFocused } from "@react-navigation/native";
import { useEffect, useRef } from "react";
import type { Context } from "@/actions/context";
import { Refusal } from "@/domain/errors/Refusal";
import type { Progress } from "@/domain/work/progress";
import { useLongAction } from "@/hooks/actions/useLongAction";
import { useIsHiddenByLock, useServices } from "@/hooks/contexts";
import { toast } from "@/hooks/toast/toast";
import type { SendFile } from "@/services/files/files";
import type { Services } from "@/services/services";
import { useLockStore } from "@/stores/lockStore";
import { useShareSheetStore } from "@/stores/shareSheetStore";

export type Destination = "shareSheet" | "folder";

export type FileJob = Omit<ReturnType<typeof useFileJob>, "run">;

/** Gives a function that waits until the condition holds. It serves one waiter at a time. */
function useWaitUntil(holds: boolean) {
    const state = useRef({ holds, wake() {} });
    useEffect(() => {
        state.current.holds = holds;
        if (holds) state.current.wake();
    }, [holds]);
    return () =>
        new Promise<void>(resolve => {
            state.current.wake = resolve;
            if (state.current.holds) resolve();
        });
}

/** Runs an action that makes a file and sends it. No file leaves a locked app. */
export function useFileJob<Request extends { to: Destination }>(
    action: (
        context: Context<keyof Services>,
        request: Request,
        tools: { progress: Progress; send: SendFile }
    ) => Promise<void>
) {
    const { files } = useServices();
    const isFocused = useIsFocused();
    const isHiddenByLock = useIsHiddenByLock();
    const isUnlocked = useLockStore(state => state.isUnlocked);
    const isInFront = isFocused && !isHiddenByLock;
    const untilInFront = useWaitUntil(isInFront);
    const untilLockedHere = useWaitUntil(
        isFocused && isHiddenByLock && !isUnlocked
    );
    const isSending = useRef(false);

    const senders: Record<Destination, SendFile> = {
        shareSheet(file) {
            // The wait for the lock goes on after the share has ended, because iOS
            // also reports an end when the user backs out of another app and the
            // sheet is still open.
            const closed = untilLockedHere().then(() =>
                useShareSheetStore.setState({ closing: "underWay" })
            );
            return Promise.race([files.share(file), closed]);
        },
        async folder(file) {
            const folder = await files.pickFolder?.();
            if (!folder)
                throw new Refusal(
                    "No folder was chosen, so nothing was saved."
                );
            // The picker is another app, so Moonpond may have locked behind it.
            await untilInFront();
            await folder.save(file);
        },
    };

    const job = useLongAction(
        (context, progress, request: Request) => {
            isSending.current = false;
            return action(context, request, {
                progress,
                send(file) {
                    isSending.current = true;
                    return senders[request.to](file);
                },
            });
        },
        {
            failure:
                "The file couldn't be made. Check that your phone has free space, then try again.",
            onCancelled: () => toast("Stopped. No file was made."),
        }
    );

    // Leaving or locking stops the making, since the sheet would open above the lock.
    const { cancel } = job;
    useEffect(() => {
        if (!isInFront) return;
        return () => {
            if (!isSending.current) cancel();
        };
    }, [isInFront, cancel]);

    return job;
}
