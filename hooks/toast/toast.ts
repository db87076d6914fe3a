import { type Toast, useToastStore } from "@/stores/toastStore";

export function toast(message: string, options?: Omit<Toast, "message">) {
    useToastStore.setState({ toast: { message, ...options } });
}

export function dismissToast() {
    useToastStore.setState({ toast: null });
}

export const useCurrentToast = () => useToastStore(state => state.toast);
