import { useIsFocused } from "@react-navigation/native";
import type { Queries } from "@/database/database";
import {
    hasExerciseAttempts,
    listExerciseAttempts,
} from "@/database/repositories/exercises";
import { cbtProgress } from "@/database/schema/records";
import type { ExerciseId } from "@/domain/cbt/content/exercises";
import { countTraps } from "@/domain/cbt/exerciseRecords";
import { describeRecent } from "@/domain/cbt/exerciseWording";
import { usePagedRecords, useRecords } from "@/hooks/records/useRecords";

/** Enough to show a habit of thought, and few enough to be about the present. */
const RECENT = { limit: 30, offset: 0 };

export const hasPastExercisesRead = (exercise: ExerciseId) => ({
    key: ["hasPastExercises", exercise],
    from: [cbtProgress],
    read: (db: Queries) => hasExerciseAttempts(db, exercise),
});

export function useHasPastExercises(exercise: ExerciseId): boolean {
    const { data } = useRecords({
        ...hasPastExercisesRead(exercise),
        renews: useIsFocused(),
    });
    return data ?? false;
}

/** The list, and what its latest attempts show. The list waits for that, so that no row moves. */
export function usePastExercises(exercise: ExerciseId) {
    const source = { from: [cbtProgress], enabled: useIsFocused() };
    const list = usePagedRecords({
        ...source,
        key: ["pastExercises", exercise],
        read: (db, page) => listExerciseAttempts(db, exercise, page),
    });
    const { data: recent, isError } = useRecords({
        ...source,
        key: ["recentExercises", exercise],
        async read(db) {
            const attempts = await listExerciseAttempts(db, exercise, RECENT);
            return {
                count: attempts.length,
                sentence: describeRecent(exercise, attempts),
                traps: countTraps(attempts),
            };
        },
    });
    return {
        recent,
        list: {
            ...list,
            data: recent && list.data,
            isError: isError || list.isError,
        },
    };
}
