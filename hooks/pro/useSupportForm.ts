import { zodResolver } from "@hookform/resolvers/zod";
import Constants from "expo-constants";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { Keyboard, Platform } from "react-native";
import { supportDraft, writeToSupport } from "@/actions/pro/writeToSupport";
import {
    type SupportRequest,
    supportRequestSchema,
} from "@/domain/pro/supportRequest";
import { useAction } from "@/hooks/actions/useAction";
import { useHelp } from "@/hooks/crisis/useHelp";
import { useGoBack } from "@/hooks/navigation/useGoBack";
import { useDraft } from "@/hooks/records/useDraft";

const VERSIONS = `Moonpond ${Constants.expoConfig?.version}, ${Platform.OS} ${Platform.Version}`;

export function useSupportForm(unsent: SupportRequest | null) {
    const help = useHelp();
    const goBack = useGoBack();
    const [handover, setHandover] = useState<"opened" | "noMailApp" | null>(
        null
    );
    const initial: SupportRequest = unsent ?? {
        topic: "Question",
        message: "",
    };
    const form = useForm<SupportRequest>({
        resolver: zodResolver(supportRequestSchema),
        defaultValues: initial,
    });
    const { control, formState, handleSubmit, getValues } = form;
    const draft = useDraft({
        keepIn: supportDraft,
        initial,
        isChanged: ({ message }) => message !== "",
        form,
    });
    const { run, isRunning } = useAction(writeToSupport, {
        onDone: isOpen => setHandover(isOpen ? "opened" : "noMailApp"),
    });

    return {
        control,
        guard: draft.guard,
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
        /**
         * Phones do not say whether a mail was sent, so the text is kept until the
         * user says so.
         */
        finish() {
            draft.finish();
            setHandover(null);
            goBack();
        },
    };
}
