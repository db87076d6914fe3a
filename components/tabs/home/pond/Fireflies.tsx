import { useLoop } from "@/hooks/layout/useLoop";
import { Firefly } from "./Firefly";
import { FIREFLIES } from "./pondMap";

type Props = { count: number; scale: number };

const ROUND_MS = 16_000;
/** The golden ratio spreads their phases, so no two move together. */
const PHASE_STEP = 0.618;

export function Fireflies({ count, scale }: Props) {
    const turns = useLoop(ROUND_MS);
    return FIREFLIES.slice(0, count).map(([x, y], index) => (
        <Firefly
            key={index}
            x={x * scale}
            y={y * scale}
            phase={index * PHASE_STEP}
            turns={turns}
        />
    ));
}
