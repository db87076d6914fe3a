import { memo, type ReactNode } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import SceneDrawing from "@/assets/art/pond.svg";
import type { FrogPose } from "@/components/common/art/Frog";
import { Lily, LILY_ASPECT } from "@/components/common/art/Lily";
import { LivingFrog } from "@/components/common/art/LivingFrog";
import { SpeechBubble } from "@/components/common/art/SpeechBubble";
import { DrawnLater } from "@/components/common/states/DrawnLater";
import { sizes } from "@/constants/layout";
import { VISITORS } from "@/data/pond/visitors";
import type { VisitorId } from "@/domain/entities/visitor";
import { describeMoon, isSouthern } from "@/domain/pond/moon";
import { countOf, listOf } from "@/domain/text/wording";
import { useTextScale } from "@/hooks/contexts";
import { useCrisisRegion } from "@/hooks/crisis/useCrisisRegion";
import { Fireflies } from "./Fireflies";
import { Moon } from "./Moon";
import { CLOSE_FROG, FROG, LILIES, moonBelow, POND } from "./pondMap";
import { Sitters } from "./Sitters";
import { TappableFrog } from "./TappableFrog";

type Props = {
    pose: FrogPose;
    fireflies: number;
    lilies: number;
    /** From `moonPhase`. */
    moonPhase?: number;
    sitters?: readonly VisitorId[];
    newcomer?: VisitorId;
    words?: string;
    /** Makes the frog a button. */
    talk?: { name: string | null; onPress: () => void };
    /** Set on the water, in front of the frog. */
    sign?: ReactNode;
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
const FULL_MOON = 0.5;
/** From this width, at the normal text size, the frog's words leave the sky's edge free. */
const ROOMY_WIDTH = 360;

export function Pond({
    pose,
    fireflies,
    lilies,
    moonPhase = FULL_MOON,
    sitters = [],
    newcomer,
    words,
    talk,
    sign,
    roomBelow,
    headroom,
    children,
}: Props) {
    const window = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const textScale = useTextScale();
    const { regionCode } = useCrisisRegion();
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
    const frog = pose === "close" ? CLOSE_FROG : FROG;
    const names = sitters.map(id => VISITORS[id].name.toLowerCase());
    const description =
        `A pond under a ${describeMoon(moonPhase)} moon, with a frog, ` +
        `${countOf(fireflies, "firefly", "fireflies")} and ${countOf(lilies, "open lily", "open lilies")}` +
        (names.length > 0 ? `. Visiting: ${listOf(names)}` : "");
    const at = (x: number, y: number) => [
        styles.placed,
        { left: x * scale, top: y * scale },
    ];

    return (
        <View style={{ height, paddingTop: insets.top }}>
            <View style={[styles.scene, { top: -cropped }]}>
                <View accessible role="img" aria-label={description}>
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
                        phase={moonPhase}
                        isSouthern={isSouthern(regionCode)}
                        size={moon.size * scale}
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
                            <DrawnLater>
                                <Lily size={size * scale} />
                            </DrawnLater>
                        </View>
                    ))}
                <Fireflies count={fireflies} scale={scale} />
                <Sitters
                    ids={sitters}
                    newcomer={newcomer}
                    scale={scale}
                    hasHighSeat={window.width >= ROOMY_WIDTH && textScale <= 1}
                />
            </View>
            {children}
            <View
                style={[
                    styles.placed,
                    { left: frog.x * scale, top: height - frogHeight },
                ]}
            >
                {talk ? (
                    <TappableFrog
                        pose={pose}
                        size={frog.size * scale}
                        {...talk}
                    />
                ) : (
                    <LivingFrog pose={pose} size={frog.size * scale} />
                )}
            </View>
            {sign && <View style={styles.sign}>{sign}</View>}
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
    sign: { position: "absolute", bottom: 0, alignSelf: "center" },
    speech: { position: "absolute", alignSelf: "center" },
});
