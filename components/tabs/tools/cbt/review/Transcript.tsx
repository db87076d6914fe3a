import type { PastAttempt } from "@/actions/cbt/readPastAttempt";
import { Caution } from "@/components/tabs/tools/cbt/parts/Caution";
import { Takeaway } from "@/components/tabs/tools/cbt/parts/Takeaway";
import { RatingShifts } from "@/components/tabs/tools/cbt/session/RatingShifts";
import { ADVICE_WITHDRAWN } from "@/data/cbt/sleepWording";
import { withSnapshot } from "@/domain/cbt/snapshot";
import { transcriptOf } from "@/domain/cbt/transcript";
import { recapOf } from "@/domain/cbt/worksheet";
import { ReviewedStep } from "./ReviewedStep";
import { SetAside } from "./SetAside";

type Props = { past: PastAttempt; isLocked: boolean; color: string };

/** A whole session on one page. While it is locked, only the user's own answers. */
export function Transcript({ past, isLocked, color }: Props) {
    const { sheet, snapshot } = past;
    const { shifts, risk } = recapOf(withSnapshot(sheet, snapshot));
    const { passages, setAside, hasUnsafeAdvice } = transcriptOf(
        sheet,
        snapshot,
        isLocked
    );

    return (
        <>
            {hasUnsafeAdvice && <Caution message={ADVICE_WITHDRAWN} />}
            {!isLocked && (
                <Takeaway words={sheet.session.takeaway} risk={risk} />
            )}
            <RatingShifts shifts={shifts} color={color} />
            {passages.map(passage => (
                <ReviewedStep
                    key={passage.step.id}
                    passage={passage}
                    past={past}
                    color={color}
                />
            ))}
            <SetAside answered={setAside} color={color} />
        </>
    );
}
