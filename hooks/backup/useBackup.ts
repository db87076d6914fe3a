import { useState } from "react";
import { adoptRecoveryCode } from "@/actions/backup/adoptRecoveryCode";
import { findLeftOut } from "@/actions/backup/findLeftOut";
import { obtainRecoveryCode } from "@/actions/backup/obtainRecoveryCode";
import { shareBackup } from "@/actions/backup/shareBackup";
import { lastBackupDay } from "@/database/repositories/backupState";
import type { LeftOut } from "@/domain/archive/format";
import type { LocalDate } from "@/domain/dates/localDate";
import { useAction } from "@/hooks/actions/useAction";
import { type Destination, useFileJob } from "@/hooks/export/useFileJob";
import { useOwnerAction } from "@/hooks/lock/useOwnerAction";
import { toast } from "@/hooks/toast/toast";

/**
 * Before a first backup, the user stores their recovery code and types it back:
 * `store` and `check`.
 */
type Step =
    | { name: "overview" }
    | { name: "store" | "check"; code: string }
    | { name: "tooLarge"; to: Destination; leftOut: LeftOut }
    | { name: "confirm"; day: LocalDate };

/** `leftOut` is what the user has agreed to leave out. */
type JobRequest = { to: Destination; leftOut?: LeftOut };

export function useBackup() {
    const [step, goTo] = useState<Step>({ name: "overview" });
    const [destination, setDestination] = useState<Destination>("shareSheet");

    const confirmSaved = useAction(
        ({ db }, day: LocalDate) => lastBackupDay.write(db, day),
        {
            onDone: () => goTo({ name: "overview" }),
            failure:
                "Your file is fine, but its date couldn't be noted. Please try again.",
        }
    );

    const job = useFileJob(async (context, request: JobRequest, tools) => {
        const { to } = request;
        await tools.progress(0);
        const leftOut = request.leftOut ?? (await findLeftOut(context));
        if (leftOut && !request.leftOut)
            return goTo({ name: "tooLarge", to, leftOut });

        const day = await shareBackup(context, { leftOut, ...tools });
        if (to === "shareSheet") return goTo({ name: "confirm", day });
        toast("Saved. Keep a copy off this phone too.");
        confirmSaved.run(day);
    });

    const backUp = useOwnerAction(
        "Back up your journal",
        async (context, to: Destination) => {
            const { code, isStoredElsewhere } =
                await obtainRecoveryCode(context);
            setDestination(to);
            if (isStoredElsewhere) job.run({ to });
            else goTo({ name: "store", code });
        },
        {
            failure:
                "The backup couldn't be started. Check that your phone has free space, then try again.",
        }
    );

    const finishFirstBackup = useAction(adoptRecoveryCode, {
        onDone() {
            goTo({ name: "overview" });
            job.run({ to: destination });
        },
    });

    return {
        step,
        goTo,
        job,
        backUp,
        finishFirstBackup,
        confirmSaved,
    };
}
