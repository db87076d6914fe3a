import { createUiStore } from "./createUiStore";

type MomentState = {
    /** The milestone that Home is celebrating. */
    milestone: number | null;
    /** When the crisis card was last opened. Never written to disk. */
    soughtHelpAt: Date | null;
};

export const useMomentStore = createUiStore<MomentState>({
    milestone: null,
    soughtHelpAt: null,
});
