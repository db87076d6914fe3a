import { useState } from "react";
import { Keyboard } from "react-native";
import { groundingDraft } from "@/database/repositories/toolSessions";
import { lengthOf } from "@/domain/text/length";
import {
    groundingNote,
    type Noticed,
    NOTICED_LIMIT,
    type Sense,
    SENSES,
} from "@/domain/tools/grounding";
import { useHelp, useWatchedText } from "@/hooks/crisis/useHelp";
import { useDraft } from "@/hooks/records/useDraft";
import { useFinishTool } from "./useFinishTool";
import { useSecondsInView } from "./useSecondsInView";

export function useGrounding(unfinished: Noticed | null) {
    const [sense, setSense] = useState<Sense>(SENSES[0]);
    const draft = useDraft<Noticed>({
        keepIn: groundingDraft,
        initial: unfinished ?? {},
        isChanged: typed => groundingNote(typed) !== null,
    });
    const noticed = draft.value;
    const secondsInView = useSecondsInView();
    const { finish, isSaving, problem } = useFinishTool(draft.finish);

    const page = SENSES.indexOf(sense);
    const [before, after] = [SENSES[page - 1], SENSES[page + 1]];
    const text = noticed[sense] ?? "";
    const note = groundingNote(noticed);
    const isTooLong = lengthOf(text) > NOTICED_LIMIT;
    const help = useHelp();
    useWatchedText(note ?? "");

    function turnTo(next: Sense) {
        Keyboard.dismiss();
        setSense(next);
    }

    return {
        guard: draft.guard,
        sense,
        page,
        text,
        isLast: !after,
        isResumed: noticed === unfinished && !before,
        error: isTooLong
            ? `A page holds up to ${NOTICED_LIMIT} characters.`
            : null,
        isSaving,
        problem,
        type: (typed: string) =>
            draft.change(others => ({ ...others, [sense]: typed })),
        startAfresh: () => draft.change(() => ({})),
        back: before && (() => turnTo(before)),
        next() {
            if (isTooLong) return void help.offer();
            if (after) return turnTo(after);
            finish({ kind: "grounding", durationSec: secondsInView(), note });
        },
    };
}
