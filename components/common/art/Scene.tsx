import { View } from "react-native";
import { Ellipse, Svg } from "react-native-svg";
import { useArtScale } from "@/hooks/layout/useArtScale";
import { Frog } from "./Frog";
import { PROPS } from "./props";
import { type SceneName, SCENES } from "./scenes";
import { Sky } from "./Sky";

type Props = { name: SceneName; /** For a card. */ small?: boolean };

const WIDTH = 280;
const HEIGHT = 170;
const WATER = "#173A58";
const PAD = "#2C7F6E";

/** The frog on the pond, with a thing or two that tell what the page is about. */
export function Scene({ name, small }: Props) {
    const scale = Math.min(useArtScale(), small ? 0.6 : 1);
    const [pose, weather, beside, behind] = SCENES[name];
    const Beside = PROPS[beside];
    const Behind = behind && PROPS[behind];
    const standing = (left: number, ground: number) =>
        ({
            position: "absolute",
            left: left * scale,
            bottom: (HEIGHT - ground) * scale,
        }) as const;

    return (
        <View aria-hidden>
            <Svg
                width={WIDTH * scale}
                height={HEIGHT * scale}
                viewBox={`0 0 ${WIDTH} ${HEIGHT}`}
            >
                <Sky weather={weather} />
                <Ellipse cx={140} cy={147} rx={138} ry={22} fill={WATER} />
                <Ellipse cx={118} cy={149} rx={50} ry={12} fill={PAD} />
                <Ellipse cx={212} cy={146} rx={40} ry={9} fill={PAD} />
                {Behind && (
                    <Ellipse cx={46} cy={141} rx={25} ry={6} fill={PAD} />
                )}
            </Svg>
            {Behind && (
                <View style={standing(20, 142)}>
                    <Behind width={52 * scale} height={52 * scale} />
                </View>
            )}
            <View style={standing(77, 153)}>
                <Frog pose={pose} size={82 * scale} />
            </View>
            <View style={standing(172, 148)}>
                <Beside width={80 * scale} height={80 * scale} />
            </View>
        </View>
    );
}
