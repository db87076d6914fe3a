import { celebrateAfterCheckIn } from "@/actions/streak/celebrateAfterCheckIn";
import type { Mood } from "@/domain/entities/moodEntry";
import { useActionContext } from "@/hooks/contexts";
import { useMomentStore } from "@/stores/momentStore";

export function useCelebration() {
    const context = useActionContext();
    const { milestone, soughtHelpAt } = useMomentStore();

    return {
        milestone,
        dismiss: () => useMomentStore.setState({ milestone: null }),
        /** Call it after a save. If it fails, the milestone stays due for the next one. */
        considerAfter: (mood: Mood) =>
            void celebrateAfterCheckIn(context, { mood, soughtHelpAt }).then(
                days => useMomentStore.setState({ milestone: days }),
                () => {}
            ),
    };
}
