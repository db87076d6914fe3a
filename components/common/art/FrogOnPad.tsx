import { StyleSheet, useWindowDimensions, View } from "react-native";
import Clearing from "@/assets/art/clearing.svg";
import { IconDisc } from "@/components/common/icon/IconDisc";
import type { IconName } from "@/constants/icons";
import { clamp } from "@/domain/statistics/clamp";
import { useTextScale } from "@/hooks/contexts";
import { Frog, type FrogPose } from "./Frog";

type Props = {
    pose: FrogPose;
    /** A badge that names the subject. */ icon?: IconName;
    color?: string;
};

const HEIGHT_FOR_FULL_SIZE = 840;
const SMALLEST = 0.45;

/**
 * The frog in a small moonlit clearing. On a short screen or with large text
 * it shrinks, to keep the words and button under it in sight.
 */
export function FrogOnPad({ pose, icon, color }: Props) {
    const room = useWindowDimensions().height / useTextScale();
    const scale = clamp(room / HEIGHT_FOR_FULL_SIZE, SMALLEST, 1);

    return (
        <View aria-hidden>
            <Clearing width={220 * scale} height={170 * scale} />
            <View style={styles.frog}>
                <Frog pose={pose} size={90 * scale} />
            </View>
            {icon && (
                <View style={styles.badge}>
                    <IconDisc name={icon} color={color} size={52 * scale} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frog: { position: "absolute", left: "29.5%", top: "22.5%" },
    badge: { position: "absolute", right: "6%", bottom: "5%" },
});
