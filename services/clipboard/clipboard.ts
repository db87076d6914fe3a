import { setStringAsync } from "expo-clipboard";

export interface Clipboard {
    /** False if the text could not be copied. */
    copy(text: string): Promise<boolean>;
}

export const deviceClipboard: Clipboard = {
    copy: text => setStringAsync(text).catch(() => false),
};
