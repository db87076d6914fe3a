import { StyleSheet, View } from "react-native";
import { ProgressBar } from "@/components/common/progress/ProgressBar";
import { Text } from "@/components/common/text/Text";
import { spacing } from "@/constants/layout";
import { programmeColors } from "@/constants/programmeColors";
import type { ProgrammeProgress } from "@/domain/cbt/progress";
import { describeProgress } from "@/domain/cbt/progressWording";

type Props = { progress: ProgrammeProgress };

export function ProgressLine({ progress }: Props) {
    const { programme, finishedCount, sessions } = progress;
    return (
        <View style={styles.line}>
            <Text variant="caption" soft>
                {describeProgress(progress)}
            </Text>
            <ProgressBar
                label={`${programme.title} progress`}
                fraction={finishedCount / sessions.length}
                color={programmeColors[programme.id]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    line: { gap: spacing.sm },
});
