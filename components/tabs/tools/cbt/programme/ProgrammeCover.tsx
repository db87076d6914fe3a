import { memo, useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";
import Anxiety from "@/assets/covers/anxiety.svg";
import Burnout from "@/assets/covers/burnout.svg";
import Insomnia from "@/assets/covers/insomnia.svg";
import Stress from "@/assets/covers/stress.svg";
import { radius } from "@/constants/layout";
import type { ProgrammeId } from "@/domain/cbt/content/programme";

type Props = { id: ProgrammeId; rounded?: boolean };

const COVERS = {
    stress: Stress,
    burnout: Burnout,
    anxiety: Anxiety,
    insomnia: Insomnia,
};

export const ProgrammeCover = memo(function ProgrammeCover({
    id,
    rounded,
}: Props) {
    const Drawing = COVERS[id];
    // A cover is some sixty shapes, so the words around it are shown first.
    const isDrawn = useDeferredValue(true, false);
    return (
        <View aria-hidden style={[styles.cover, rounded && styles.rounded]}>
            {isDrawn && (
                <Drawing
                    width="100%"
                    height="100%"
                    preserveAspectRatio="xMidYMid slice"
                />
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    cover: { width: "100%", aspectRatio: 2, overflow: "hidden" },
    rounded: { borderRadius: radius.card },
});
