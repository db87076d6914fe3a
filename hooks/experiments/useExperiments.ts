import {
    EXPERIMENT_TABLES,
    readExperiment,
    readExperiments,
} from "@/actions/experiments/readExperiments";
import { type Habit, obstacleTo } from "@/domain/experiments/offer";
import { useToday } from "@/hooks/contexts";
import { useIsHardMoment } from "@/hooks/home/useIsHardMoment";
import { useIsVisible } from "@/hooks/navigation/useIsVisible";
import { useAccess } from "@/hooks/pro/useAccess";
import { useRecords } from "@/hooks/records/useRecords";

export function useExperiments() {
    const today = useToday();
    return useRecords({
        key: ["experiments", today],
        from: EXPERIMENT_TABLES,
        keepPrevious: true,
        renews: useIsVisible(),
        read: db => readExperiments(db, today),
    });
}

export function useExperiment(id: string) {
    const today = useToday();
    return useRecords({
        key: ["experiment", id, today],
        from: EXPERIMENT_TABLES,
        keepPrevious: true,
        read: db => readExperiment(db, id, today),
    });
}

/** Whether another screen may put an experiment forward, with this habit if one is given. */
export function useMayOfferExperiment(habit?: Habit): boolean {
    const { data } = useExperiments();
    const hasPro = useAccess().can("experiments");
    const isHardMoment = useIsHardMoment();
    return Boolean(data && hasPro && !isHardMoment && !obstacleTo(data, habit));
}
