import { memo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Moon from "@/assets/art/moon.svg";
import SceneDrawing from "@/assets/art/pond.svg";
import type { FrogPose } from "@/components/common/art/Frog";
import { Lily, LILY_ASPECT } from "@/components/common/art/Lily";
import { LivingFrog } from "@/components/common/art/LivingFrog";
import { SpeechBubble } from "@/components/common/art/SpeechBubble";
import { sizes } from "@/constants/layout";
import { countOf } from "@/domain/text/wording";
import { Fireflies } from "./Fireflies";
import { FIREFLIES, FROG, LILIES, moonBelow, POND } from "./pondMap";

type Props = {
    pose: FrogPose;
    fireflies: number;
    lilies: number;
    words?: string;
    /** The sky is cropped to leave this much of the window for what follows. */
    roomBelow: number;
    /**
     * The least room between the status bar and the frog, however much the sky is
     * cropped.
     */
    headroom: number;
    /** Set over the sky. */
    children?: ReactNode;
};

const Scene = memo(SceneDrawing);

export function Pond({
    pose,
    fireflies,
    lilies,
    words,
    roomBelow,
    headroom,
    children,
}: Props) {
    const window = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const scale = Math.min(window.width, sizes.column) / POND.width;
    const frogHeight = (POND.shore - FROG.y) * scale;
    const height = Math.min(
        POND.shore * scale,
        Math.max(
            frogHeight + headroom + insets.top,
            window.height - insets.bottom - roomBelow
        )
    );
    const cropped = POND.shore * scale - height;
    const moon = moonBelow(cropped / scale);
    const lit = Math.min(fireflies, FIREFLIES.length);
    const at = (x: number, y: number) => [
        styles.placed,
        { left: x * scale, top: y * scale },
    ];

    return (
        <View style={{ height, paddingTop: insets.top }}>
            <View style={[styles.scene, { top: -cropped }]}>
                <View
                    accessible
                    role="img"
                    aria-label={`A moonlit pond with a frog, ${countOf(lit, "firefly", "fireflies")} and ${countOf(lilies, "open lily", "open lilies")}`}
                >
                    <Scene
                        width={POND.width * scale}
                        height={POND.height * scale}
                    />
                </View>
                <View
                    style={at(moon.x - moon.size / 2, moon.y - moon.size / 2)}
                    aria-hidden
                >
                    <Moon
                        width={moon.size * scale}
                        height={moon.size * scale}
                    />
                </View>
                {LILIES.slice(0, lilies)
                    .reverse()
                    .map(({ x, y, size }) => (
                        <View
                            key={x}
                            style={at(
                                x - size / 2,
                                y - size * LILY_ASPECT * 0.75
                            )}
                        >
                            <Lily size={size * scale} />
                        </View>
                    ))}
                <Fireflies count={lit} scale={scale} />
                <View style={at(FROG.x, FROG.y)}>
                    <LivingFrog pose={pose} size={FROG.size * scale} />
                </View>
            </View>
            {children}
            {words !== undefined && (
                <View style={[styles.speech, { bottom: frogHeight }]}>
                    <SpeechBubble words={words} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    scene: {
        position: "absolute",
        left: 0,
        overflow: "hidden",
        pointerEvents: "none",
    },
    placed: { position: "absolute" },
    speech: { position: "absolute", alignSelf: "center" },
});
