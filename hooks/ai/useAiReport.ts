import { useEffect, useState } from "react";
import {
    type AiReport,
    REPORT_REASONS,
    reportMail,
} from "@/domain/ai/aiReport";
import { Refusal } from "@/domain/errors/Refusal";
import { useAction } from "@/hooks/actions/useAction";
import { useServices } from "@/hooks/contexts";

export function useAiReport(
    kind: AiReport["kind"],
    text: string,
    onOpened: () => void
) {
    const { supportEmail: to } = useServices().publisher;
    const [reason, setReason] = useState<AiReport["reason"]>(REPORT_REASONS[0]);
    const [isQuoted, setIsQuoted] = useState(false);
    const draft = {
        to,
        ...reportMail({ kind, reason, quote: isQuoted ? text : null }),
    };
    const [isOpening, setIsOpening] = useState(false);
    const { run, problem } = useAction(
        async ({ mail }) => {
            if (await mail.compose(draft)) return;
            setIsOpening(false);
            throw new Refusal(`No mail app opened. Please write to ${to}.`);
        },
        { inline: true, onDone: onOpened }
    );
    // The mail draft is opened from an effect, so that the sheet has gone by then.
    useEffect(() => {
        if (isOpening) run();
    }, [isOpening, run]);

    return {
        draft,
        reason,
        setReason,
        isQuoted,
        setIsQuoted,
        isOpening,
        problem,
        open: () => setIsOpening(true),
    };
}
