import { StyleSheet, View } from "react-native";
import Clearing from "../../../assets/art/clearing.svg";
import type { IconName } from "../../../constants/icons";
import { IconDisc } from "../icon/IconDisc";
import { Frog, type FrogPose } from "./Frog";

type Props = {
    pose: FrogPose;
    /** A badge that names the subject. */ icon?: IconName;
    color?: string;
};

/** The frog in a small moonlit clearing. */
export function FrogOnPad({ pose, icon, color }: Props) {
    return (
        <View aria-hidden>
            <Clearing width={220} height={170} />
            <View style={styles.frog}>
                <Frog pose={pose} size={90} />
            </View>
            {icon && (
                <View style={styles.badge}>
                    <IconDisc name={icon} color={color} size={52} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    frog: { position: "absolute", left: 65, top: 38 },
    badge: { position: "absolute", right: 14, bottom: 8 },
});
