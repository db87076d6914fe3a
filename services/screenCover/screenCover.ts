/** Hides the app's content in the app switcher. */
export interface ScreenCover {
    setEnabled(isEnabled: boolean): Promise<void>;
}
