import { Path } from "react-native-svg";
import { colors } from "@/constants/colors";
import type { Point } from "./Canvas";

type Props = {
    from: Point;
    /** It bends towards this. */ via: Point;
    to: Point;
};

export const DOTTED = {
    fill: "none",
    stroke: colors.textSoft,
    strokeWidth: 2,
    strokeLinecap: "round",
    strokeDasharray: "2 6",
} as const;

export function Arrow({ from, via, to }: Props) {
    const degrees = (Math.atan2(to.y - via.y, to.x - via.x) * 180) / Math.PI;
    return (
        <>
            <Path
                d={`M${from.x} ${from.y}Q${via.x} ${via.y} ${to.x} ${to.y}`}
                {...DOTTED}
            />
            <Path
                d="M4 0L-5 -5V5z"
                fill={colors.textSoft}
                transform={`translate(${to.x} ${to.y}) rotate(${degrees})`}
            />
        </>
    );
}
