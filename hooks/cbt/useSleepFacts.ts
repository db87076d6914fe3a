import { CBT_TABLES, readSleepFacts } from "@/actions/cbt/sleepFacts";
import { readWindowAdvice } from "@/actions/cbt/sleepWindow";
import { listWindows } from "@/database/repositories/sleepWindows";
import { safetyAnswersIn } from "@/domain/cbt/sleep/safetyAnswers";
import { SLEEP_PROGRAMME_ID, sleepPlanOf } from "@/domain/cbt/sleep/sleepPlan";
import { useToday } from "@/hooks/contexts";
import { useRecords } from "@/hooks/records/useRecords";

/** The sleep facts are read only for the insomnia programme. */
export function useSleepFacts(programId: string) {
    return useRecords({
        key: ["sleepFacts", programId],
        from: CBT_TABLES,
        read: readSleepFacts,
        enabled: programId === SLEEP_PROGRAMME_ID,
    }).data;
}

export function useWindowAdvice() {
    const today = useToday();
    return useRecords({
        key: ["windowAdvice", today],
        from: CBT_TABLES,
        read: db => readWindowAdvice(db, today),
    });
}

/**
 * The safety answers and all sleep windows, newest first. Only the newest can be in
 * force.
 */
export function useSleepRecords() {
    const today = useToday();
    return useRecords({
        key: ["sleepRecords", today],
        from: CBT_TABLES,
        async read(db) {
            const facts = await readSleepFacts(db);
            return {
                safetyAnswers: safetyAnswersIn(facts.standing),
                windows: await listWindows(db),
                standingWindow: sleepPlanOf(facts, today).window,
            };
        },
    });
}
