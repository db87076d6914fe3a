import { useState } from "react";
import { Keyboard } from "react-native";
import { lengthOf } from "@/domain/text/length";
import {
    groundingNote,
    type Noticed,
    NOTICED_LIMIT,
    type Sense,
    SENSES,
} from "@/domain/tools/grounding";
import { useHelp, useWatchedText } from "@/hooks/crisis/useHelp";
import { useLeaveGuard } from "@/hooks/navigation/useLeaveGuard";
import { useFinishTool } from "./useFinishTool";
import { useSecondsInView } from "./useSecondsInView";

export type KeepNoticed = (noticed: Noticed | null) => Promise<boolean>;

export function useGrounding(draft: Noticed | null, keep: KeepNoticed) {
    const [sense, setSense] = useState<Sense>(SENSES[0]);
    const [noticed, setNoticed] = useState(draft ?? {});
    const [isDraftSafe, setIsDraftSafe] = useState(true);
    const secondsInView = useSecondsInView();
    const { finish, isSaving, problem } = useFinishTool();

    const page = SENSES.indexOf(sense);
    const [before, after] = [SENSES[page - 1], SENSES[page + 1]];
    const text = noticed[sense] ?? "";
    const note = groundingNote(noticed);
    const guard = useLeaveGuard(!isDraftSafe && Boolean(note));
    const isTooLong = lengthOf(text) > NOTICED_LIMIT;
    const help = useHelp();
    useWatchedText(note ?? "");

    async function change(next: Noticed) {
        setNoticed(next);
        setIsDraftSafe(await keep(groundingNote(next) ? next : null));
    }

    function turnTo(next: Sense) {
        Keyboard.dismiss();
        setSense(next);
    }

    return {
        guard,
        sense,
        page,
        text,
        isLast: !after,
        isResumed: noticed === draft && !before,
        error: isTooLong
            ? `A page holds up to ${NOTICED_LIMIT} characters.`
            : null,
        isSaving,
        problem,
        type: (typed: string) => void change({ ...noticed, [sense]: typed }),
        startAfresh: () => void change({}),
        back: before && (() => turnTo(before)),
        async next() {
            if (isTooLong) return void help.offer();
            if (after) return turnTo(after);
            // The last keystroke must be written first, or it would bring the draft back.
            await change(noticed);
            finish({ kind: "grounding", durationSec: secondsInView(), note });
        },
    };
}
