import { Circle, G, Path } from "react-native-svg";
import { colors } from "@/constants/colors";

export type Weather = "moon" | "crescent" | "cloud" | "dawn";

const LIGHTS = {
    moon: (
        <G fill={colors.moon}>
            <Circle cx={190} cy={32} r={22} opacity={0.1} />
            <Circle cx={190} cy={32} r={14} />
        </G>
    ),
    crescent: (
        <Path
            d="M188 16a15 15 0 1 0 16 21a13 13 0 0 1-16-21z"
            fill={colors.moon}
        />
    ),
    cloud: (
        <>
            <Circle cx={198} cy={26} r={12} fill={colors.moon} />
            <Path
                d="M168 46a9 9 0 0 1 1-18a13 13 0 0 1 25 1a8.5 8.5 0 0 1 3 17z"
                fill={colors.notChosen}
            />
        </>
    ),
    dawn: (
        <G fill={colors.moon}>
            <Path d="M46 146a104 104 0 0 1 208 0z" opacity={0.06} />
            <Path d="M78 146a72 72 0 0 1 144 0z" opacity={0.1} />
            <Path d="M108 146a42 42 0 0 1 84 0z" opacity={0.22} />
        </G>
    ),
};

/** A scene's sky, in the scene's own units. */
export function Sky({ weather }: { weather: Weather }) {
    return (
        <>
            <Path
                d="M14 146a126 142 0 0 1 252 0z"
                fill={colors.raised}
                opacity={0.55}
            />
            <G fill={colors.text} opacity={0.6}>
                <Circle cx={62} cy={56} r={1.4} />
                <Circle cx={132} cy={18} r={1.1} />
                <Circle cx={240} cy={80} r={1.1} />
            </G>
            {LIGHTS[weather]}
        </>
    );
}
