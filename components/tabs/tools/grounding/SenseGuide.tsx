import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FrogOnPad } from "@/components/common/art/FrogOnPad";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { SENSE_WORDS } from "@/data/tools/groundingWords";
import type { Sense } from "@/domain/tools/grounding";
import { useTextScale } from "@/hooks/contexts";
import { useAnnounce } from "@/hooks/phone/useAnnounce";
import { SENSE_LOOKS } from "./senseLooks";
import { SenseTally } from "./SenseTally";

type Props = { sense: Sense };

/** On a shorter screen the frog would push the words out of sight. */
const HEIGHT_FOR_FROG = 740;

export function SenseGuide({ sense }: Props) {
    const hasRoom =
        useWindowDimensions().height / useTextScale() >= HEIGHT_FOR_FROG;
    const { title, guide } = SENSE_WORDS[sense];
    useAnnounce(title);
    return (
        <View style={styles.guide}>
            {hasRoom && (
                <FrogOnPad
                    pose={sense === "see" ? "good" : "calm"}
                    {...SENSE_LOOKS[sense]}
                />
            )}
            <Text variant="headline" role="heading" center>
                {title}
            </Text>
            <Text soft center>
                {guide}
            </Text>
            <SenseTally sense={sense} />
        </View>
    );
}

const styles = StyleSheet.create({
    guide: {
        flexGrow: 1,
        alignItems: "center",
        justifyContent: "center",
        gap: spacing.sm,
    },
});
