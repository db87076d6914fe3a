import { useState } from "react";
import { adoptRecoveryCode } from "@/actions/backup/adoptRecoveryCode";
import { obtainRecoveryCode } from "@/actions/backup/obtainRecoveryCode";
import { shareBackup } from "@/actions/backup/shareBackup";
import { lastBackupDay } from "@/database/repositories/backupState";
import type { LocalDate } from "@/domain/dates/localDate";
import { useAction } from "@/hooks/actions/useAction";
import { useFileJob } from "@/hooks/export/useFileJob";
import { useConfirmOwner } from "@/hooks/lock/useOwnerPrompt";

/** A first backup goes through `store` and `check`. Later, `show` is a reminder. */
type Step =
    | { name: "overview" }
    | { name: "store" | "check" | "show"; code: string }
    | { name: "confirm"; day: LocalDate };

export function useBackup() {
    const confirmOwner = useConfirmOwner();
    const [step, goTo] = useState<Step>({ name: "overview" });
    const job = useFileJob(async (context, progress) =>
        goTo({ name: "confirm", day: await shareBackup(context, progress) })
    );

    const backUp = useAction(
        async context => {
            if (!(await confirmOwner("Back up your journal"))) return;
            const { code, isStoredElsewhere } =
                await obtainRecoveryCode(context);
            if (isStoredElsewhere) job.run();
            else goTo({ name: "store", code });
        },
        { failure: "The backup couldn't be started. Please try again." }
    );

    const finishFirstBackup = useAction(adoptRecoveryCode, {
        onDone() {
            goTo({ name: "overview" });
            job.run();
        },
    });

    const confirmSaved = useAction(
        ({ db }, day: LocalDate) => lastBackupDay.write(db, day),
        {
            onDone: () => goTo({ name: "overview" }),
            failure:
                "Your file is fine, but its date couldn't be noted. Please try again.",
        }
    );

    const showCode = useAction(
        async context => {
            if (!(await confirmOwner("Show your recovery code"))) return;
            const { code } = await obtainRecoveryCode(context);
            goTo({ name: "show", code });
        },
        { failure: "Your code couldn't be read. Please try again." }
    );

    return {
        step,
        goTo,
        job,
        backUp,
        finishFirstBackup,
        confirmSaved,
        showCode,
    };
}
