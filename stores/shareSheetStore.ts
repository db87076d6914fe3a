import { createUiStore } from "./createUiStore";

type ShareSheetState = {
    /** How far the lock has got with closing a share sheet. */
    closing: "neverAsked" | "underWay" | "done";
};

export const useShareSheetStore = createUiStore<ShareSheetState>({
    closing: "neverAsked",
});
