import { memo, useDeferredValue, useMemo } from "react";
import { StyleSheet } from "react-native";
import Animated, { css } from "react-native-reanimated";
import Glow from "@/assets/art/firefly.svg";
import { useLoop } from "@/hooks/layout/useLoop";
import { FIREFLIES } from "./pondMap";

type Props = { count: number; scale: number };

const SIZE = 20;
const ROUND_MS = 16_000;
/** The golden ratio spreads their phases, so no two move together. */
const PHASE_STEP = 0.618;
const STEPS = 16;

/** A figure of eight, in which a firefly brightens four times. */
const DRIFT = css.keyframes(
    Object.fromEntries(
        Array.from({ length: STEPS + 1 }, (_, step) => {
            const wave = (times: number) =>
                Number(
                    Math.sin((2 * Math.PI * times * step) / STEPS).toFixed(3)
                );
            const style = {
                opacity: 0.8 + 0.2 * wave(4),
                transform: [
                    { translateX: 7 * wave(1) },
                    { translateY: 4 * wave(2) },
                ],
            };
            return [`${(100 * step) / STEPS}%`, style];
        })
    )
);

/** One element for all, so that React skips the drawings when they pause and resume. */
const GLOW = <Glow width={SIZE} height={SIZE} />;

export const Fireflies = memo(function Fireflies({ count, scale }: Props) {
    const drift = useLoop(DRIFT, ROUND_MS);
    // The rest of Home does not wait for them.
    const lit = useDeferredValue(count, 0);

    // Leaving Home renders this at once, while `drift` is still the same.
    return useMemo(
        () =>
            FIREFLIES.slice(0, lit).map(([x, y], index) => (
                <Animated.View
                    key={index}
                    aria-hidden
                    style={[
                        styles.firefly,
                        drift,
                        {
                            left: x * scale - SIZE / 2,
                            top: y * scale - SIZE / 2,
                            animationDelay:
                                -ROUND_MS * ((index * PHASE_STEP) % 1),
                            animationTimingFunction: "linear",
                        },
                    ]}
                >
                    {GLOW}
                </Animated.View>
            )),
        [drift, lit, scale]
    );
});

const styles = StyleSheet.create({
    firefly: { position: "absolute" },
});
