import type { ReachedMilestone } from "@/domain/streak/milestones";
import { createUiStore } from "./createUiStore";

type MomentState = {
    /** The milestone that Home is celebrating. */
    milestone: ReachedMilestone | null;
    /** When the crisis card was last opened, which starts the quiet hours. */
    soughtHelpAt: Date | null;
    /** The country chosen on the crisis card. It and `soughtHelpAt` are restored at launch. */
    crisisRegion: string | null;
};

/** What is going on for the user right now: a celebration, or a visit to the crisis card. */
export const useMomentStore = createUiStore<MomentState>({
    milestone: null,
    soughtHelpAt: null,
    crisisRegion: null,
});
