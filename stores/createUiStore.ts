import { create } from "zustand";

const resets = new Set<() => void>();

/** A zustand store that goes back to `initial` when all data is deleted. */
export function createUiStore<State extends object>(initial: State) {
    const store = create<State>(() => initial);
    resets.add(() => store.setState(initial, true));
    return store;
}

export function resetUiStores() {
    resets.forEach(reset => reset());
}
