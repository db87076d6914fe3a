import { createUiStore } from "./createUiStore";

export type Toast = {
    message: string;
    tone?: "done" | "problem";
    action?: { label: string; onPress: () => void };
};

export const useToastStore = createUiStore<{
    toast: Toast | null;
    /** It must clear a button as well as the tab bar. */
    isRaised: boolean;
}>({
    toast: null,
    isRaised: false,
});
