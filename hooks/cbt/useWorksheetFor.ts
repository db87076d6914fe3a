import type { OpenedSession } from "@/actions/cbt/openSession";
import type { Answers } from "@/domain/cbt/answers";
import { sleepPlanOf } from "@/domain/cbt/sleep/sleepPlan";
import { standingChanges } from "@/domain/cbt/standing";
import type { Worksheet } from "@/domain/cbt/worksheet";
import { useToday } from "@/hooks/contexts";
import { useSleepFacts } from "./useSleepFacts";

/**
 * Gives the open session's worksheet for any answers. A safety answer counts
 * at once, even if it cannot be saved. So does a night saved during the session.
 */
export function useWorksheetFor({ sheet, sleepFacts }: OpenedSession) {
    const today = useToday();
    const facts = useSleepFacts(sheet.programme.id) ?? sleepFacts;

    return (answers: Answers): Worksheet => {
        const standing = {
            ...sheet.standing,
            ...standingChanges(sheet.session, answers, sheet.standing),
        };
        const sleep = sleepPlanOf({ ...facts, standing }, today);
        return { ...sheet, answers, standing, sleep };
    };
}
