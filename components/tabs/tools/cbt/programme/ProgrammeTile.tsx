import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import type { ProgrammeProgress } from "@/domain/cbt/progress";
import { describeProgress } from "@/domain/cbt/progressWording";
import { useIsLargeText } from "@/hooks/contexts";
import { ProgrammeCover } from "./ProgrammeCover";
import { ProgressLine } from "./ProgressLine";

type Props = { progress: ProgrammeProgress };

export function ProgrammeTile({ progress }: Props) {
    const navigation = useNavigation();
    const isLargeText = useIsLargeText();
    const { id, title } = progress.programme;
    return (
        <Card
            label={`${title}, ${describeProgress(progress)}`}
            onPress={() => navigation.navigate("Programme", { programId: id })}
            style={[styles.tile, isLargeText && styles.wide]}
        >
            <ProgrammeCover id={id} />
            <View aria-hidden style={styles.words}>
                <Text
                    variant="heading"
                    maxScale={isLargeText ? undefined : 1.1}
                >
                    {title}
                </Text>
                <ProgressLine progress={progress} />
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    tile: {
        flexGrow: 1,
        flexBasis: "40%",
        gap: 0,
        padding: 0,
        overflow: "hidden",
    },
    wide: { flexBasis: "100%" },
    words: {
        padding: spacing.gap,
        paddingTop: spacing.sm,
        paddingBottom: spacing.card,
    },
});
