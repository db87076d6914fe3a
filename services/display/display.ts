import { PixelRatio } from "react-native";

export interface Display {
    /** The system's text size: 1 is normal, 2 is 200%. */
    textScale(): number;
}

export const deviceDisplay: Display = {
    textScale: () => PixelRatio.getFontScale(),
};
