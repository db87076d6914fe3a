import { useState } from "react";
import { confirmRecoveryCode } from "@/actions/backup/confirmRecoveryCode";
import {
    obtainNextRecoveryCode,
    obtainRecoveryCode,
} from "@/actions/backup/obtainRecoveryCode";
import { useAction } from "@/hooks/actions/useAction";
import { useOwnerAction } from "@/hooks/lock/useOwnerAction";

/**
 * A first or changed code goes through `store`, `check` and `done`. `show` shows
 * the present code again.
 */
type Step = { name: "overview" } | { name: "show"; code: string } | NewCodeStep;

type NewCodeStep = {
    name: "store" | "check" | "done";
    code: string;
    isChange: boolean;
};

export function useRecoveryCode() {
    const [step, goTo] = useState<Step>({ name: "overview" });

    const show = useOwnerAction(
        "Show your recovery code",
        async context => {
            const { code, isStoredElsewhere } =
                await obtainRecoveryCode(context);
            if (isStoredElsewhere) goTo({ name: "show", code });
            else goTo({ name: "store", code, isChange: false });
        },
        { failure: "Your code couldn't be read. Please try again." }
    );

    const change = useOwnerAction(
        "Change your recovery code",
        async context => {
            const code = await obtainNextRecoveryCode(context);
            goTo({ name: "store", code, isChange: true });
        },
        { failure: "A new code couldn't be made. Please try again." }
    );

    const confirm = useAction(
        (context, { code }: NewCodeStep) => confirmRecoveryCode(context, code),
        {
            onDone: (_, checked) => goTo({ ...checked, name: "done" }),
            failure:
                "This code couldn't be put to use, so nothing has changed. Please try again.",
        }
    );

    return { step, goTo, show, change, confirm };
}
