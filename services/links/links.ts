import { Linking } from "react-native";

export interface Links {
    /**
     * Hands a `tel:`, `sms:`, `mailto:` or web address to the phone. False if
     * no app takes it, and on iOS also if the user cancels the call's prompt.
     */
    open(url: string): Promise<boolean>;
    /** Opens this app's page in the system settings. */
    openSettings(): Promise<void>;
}

export const deviceLinks: Links = {
    // canOpenURL would need a manifest entry for each scheme.
    open: url =>
        Linking.openURL(url).then(
            () => true,
            () => false
        ),
    openSettings: () => Linking.openSettings(),
};
