import type { ReachedMilestone } from "@/domain/streak/milestones";
import { createUiStore } from "./createUiStore";

type MomentState = {
    /** The milestone that Home is celebrating. */
    milestone: ReachedMilestone | null;
    /** When the crisis card was last opened, which starts the quiet hours. */
    soughtHelpAt: Date | null;
    /** The country chosen on the crisis card. Both of these are read back at launch. */
    crisisRegion: string | null;
};

export const useMomentStore = createUiStore<MomentState>({
    milestone: null,
    soughtHelpAt: null,
    crisisRegion: null,
});
