import { createUiStore } from "./createUiStore";

export type Toast = {
    message: string;
    tone?: "done" | "problem";
    action?: { label: string; onPress: () => void };
};

export const useToastStore = createUiStore<{ toast: Toast | null }>({
    toast: null,
});
