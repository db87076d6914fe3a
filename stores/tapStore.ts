import { createUiStore } from "./createUiStore";

/** How far down the window a button has just been tapped. */
export const useTapStore = createUiStore<{ y: number | null }>({ y: null });
