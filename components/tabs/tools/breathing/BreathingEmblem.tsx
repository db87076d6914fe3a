import Svg, { Circle, Path, Rect } from "react-native-svg";
import type { BreathingKind } from "@/domain/tools/breathing";
import { BREATHING_COLORS } from "./breathingColors";

type Props = { kind: BreathingKind };

const HALO = 0.2;

const SHAPES = {
    box: (
        <>
            <Rect x={1} y={1} width={50} height={50} rx={13} opacity={HALO} />
            <Rect x={12} y={12} width={28} height={28} rx={8} />
        </>
    ),
    "478": (
        <>
            <Circle cx={26} cy={26} r={26} opacity={HALO} />
            <Path d="M27 11a15 15 0 1 0 13.6 18.5A13 13 0 0 1 27 11Z" />
        </>
    ),
    coherent: (
        <>
            <Circle cx={26} cy={26} r={26} opacity={HALO} />
            <Circle cx={26} cy={26} r={18} opacity={0.35} />
            <Circle cx={26} cy={26} r={9.5} />
        </>
    ),
};

export function BreathingEmblem({ kind }: Props) {
    return (
        <Svg width={52} height={52} fill={BREATHING_COLORS[kind]} aria-hidden>
            {SHAPES[kind]}
        </Svg>
    );
}
