import { GOAL_TABLES, readGoal, readGoalList } from "@/actions/goals/readGoals";
import { listGoals } from "@/database/repositories/goals";
import { goals } from "@/database/schema/records";
import { useToday } from "@/hooks/contexts";
import { useRecords } from "@/hooks/records/useRecords";

/** This week and the six before it, which is what a card has room for. */
const WEEKS_ON_CARD = 7;

export function useGoals() {
    return useRecords({ key: ["goals"], from: [goals], read: listGoals });
}

export function useGoalList() {
    const today = useToday();
    return useRecords({
        key: ["goalList", today],
        from: GOAL_TABLES,
        keepPrevious: true,
        read: db => readGoalList(db, WEEKS_ON_CARD, today),
    });
}

export function useGoal(id: string, weekCount: number) {
    const today = useToday();
    return useRecords({
        key: ["goal", id, weekCount, today],
        from: GOAL_TABLES,
        keepPrevious: true,
        read: db => readGoal(db, { id, weekCount }, today),
    });
}
