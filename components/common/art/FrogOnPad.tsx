import { StyleSheet, View } from "react-native";
import Clearing from "@/assets/art/clearing.svg";
import { IconDisc } from "@/components/common/icon/IconDisc";
import type { IconName } from "@/constants/icons";
import { useArtScale } from "@/hooks/layout/useArtScale";
import { Frog, type FrogPose } from "./Frog";

type Props = {
    pose: FrogPose;
    /** A badge that names the subject. */ icon?: IconName;
    color?: string;
};

/** The frog in a small moonlit clearing, for a page that introduces something. */
export function FrogOnPad({ pose, icon, color }: Props) {
    const scale = useArtScale();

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
