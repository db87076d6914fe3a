import { createUiStore } from "./createUiStore";

/** The check-in after which Home has yet to offer a next step. */
export const useNextStepStore = createUiStore<{ checkInId: string | null }>({
    checkInId: null,
});
