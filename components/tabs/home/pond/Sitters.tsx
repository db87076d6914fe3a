import { memo, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { css, FadeIn } from "react-native-reanimated";
import { colors, tint } from "@/constants/colors";
import { radius } from "@/constants/layout";
import { VISITORS } from "@/data/pond/visitors";
import type { VisitorId } from "@/domain/entities/visitor";
import type { Place } from "@/domain/pond/visitorKind";
import { useLoop } from "@/hooks/layout/useLoop";
import { HIGH_SEAT, POND, type Seat, SEATS } from "./pondMap";
import { VisitorArt } from "./VisitorArt";

type Props = {
    ids: readonly VisitorId[];
    /** It fades in, and glows for the day. */
    newcomer?: VisitorId;
    scale: number;
    hasHighSeat: boolean;
};

const NOBODY: VisitorId[] = [];
const BOB_MS = 6000;
const BOB = css.keyframes({
    from: { transform: [{ translateY: 0 }] },
    "50%": { transform: [{ translateY: -3 }] },
    to: { transform: [{ translateY: 0 }] },
});

/** Those that float or fly share one loop, so a full pond adds one animation. */
export const Sitters = memo(function Sitters({
    ids,
    newcomer,
    scale,
    hasHighSeat,
}: Props) {
    const bob = useLoop(BOB, BOB_MS);
    // The rest of Home does not wait for them.
    const shown = useDeferredValue(ids, NOBODY);

    function seated(place: Place) {
        const [first, second] = SEATS[place];
        const isHigh = place === "air" && hasHighSeat;
        const seats = isHigh ? [HIGH_SEAT, first] : [first, second];
        return shown
            .filter(id => VISITORS[id].place === place)
            .map((id, index) => (
                <Sitter
                    key={id}
                    id={id}
                    seat={seats[index] ?? first}
                    scale={scale}
                    isNew={id === newcomer}
                />
            ));
    }
    const afloat = [...seated("air"), ...seated("water")];

    return (
        <>
            {seated("bank")}
            {afloat.length > 0 && (
                <Animated.View style={[styles.afloat, bob]}>
                    {afloat}
                </Animated.View>
            )}
            {seated("pad")}
        </>
    );
});

type SitterProps = { id: VisitorId; seat: Seat; scale: number; isNew: boolean };

const Sitter = memo(function Sitter({
    id,
    seat: { x, y, size },
    scale,
    isNew,
}: SitterProps) {
    return (
        <Animated.View
            entering={isNew ? FadeIn.duration(1400) : undefined}
            style={[
                styles.sitter,
                { left: (x - size / 2) * scale, top: (y - size / 2) * scale },
            ]}
        >
            {isNew && <View style={styles.glow} />}
            {VISITORS[id].place === "water" && <View style={styles.ripple} />}
            <View style={x > POND.width / 2 && styles.facingLeft}>
                <VisitorArt id={id} size={size * scale} />
            </View>
        </Animated.View>
    );
});

const styles = StyleSheet.create({
    afloat: StyleSheet.absoluteFill,
    sitter: { position: "absolute" },
    facingLeft: { transform: [{ scaleX: -1 }] },
    glow: {
        position: "absolute",
        inset: -4,
        borderRadius: radius.round,
        backgroundColor: tint(colors.moon, 0.16),
    },
    ripple: {
        position: "absolute",
        left: 0,
        right: 0,
        bottom: "8%",
        height: "18%",
        borderRadius: "50%",
        backgroundColor: tint(colors.sky, 0.18),
    },
});
