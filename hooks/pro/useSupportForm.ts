import { zodResolver } from "@hookform/resolvers/zod";
import Constants from "expo-constants";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, Platform } from "react-native";
import { writeToSupport } from "@/actions/pro/writeToSupport";
import {
    type SupportRequest,
    supportRequestSchema,
} from "@/domain/support/supportRequest";
import { useAction } from "@/hooks/actions/useAction";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useLeaveGuard } from "@/hooks/navigation/useLeaveGuard";

const VERSIONS = `Moonpond ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;

export function useSupportForm(
    unsent: SupportRequest | null,
    keep: (draft: SupportRequest | null) => Promise<boolean>
) {
    const help = useHelp();
    const goBack = useGoBack();
    const [isDraftSafe, setIsDraftSafe] = useState(true);
    const guard = useLeaveGuard(!isDraftSafe);
    const [handover, setHandover] = useState<"opened" | "noMailApp" | null>(
        null
    );
    const { control, formState, handleSubmit, subscribe, getValues } =
        useForm<SupportRequest>({
            resolver: zodResolver(supportRequestSchema),
            defaultValues: unsent ?? { topic: "Question", message: "" },
        });
    const { run, isRunning } = useAction(writeToSupport, {
        onDone: isOpen => setHandover(isOpen ? "opened" : "noMailApp"),
    });

    useEffect(
        () =>
            subscribe({
                formState: { values: true },
                callback: ({ values }) => keep(values).then(setIsDraftSafe),
            }),
        [keep, subscribe]
    );

    return {
        control,
        guard,
        handover,
        problem: formState.errors.message?.message,
        isOpening: isRunning,
        message: () => getValues("message"),
        submit() {
            if (help.offer()) return;
            void handleSubmit(request => {
                Keyboard.dismiss();
                run({ ...request, versions: VERSIONS });
            })();
        },
        keepWriting: () => setHandover(null),
        /** Phones do not say whether a mail was sent, so the text stays until the user does. */
        finish() {
            void keep(null);
            guard.lift();
            setHandover(null);
            goBack();
        },
    };
}
