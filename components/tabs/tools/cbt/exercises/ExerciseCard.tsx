import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import Untangle from "@/assets/covers/untangle.svg";
import WorryLog from "@/assets/covers/worry-log.svg";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Card } from "@/components/common/card/Card";
import { Icon } from "@/components/common/icon/Icon";
import { Text } from "@/components/common/text/Text";
import { CoverDrawing } from "@/components/tabs/tools/CoverDrawing";
import { colors } from "@/constants/colors";
import { sizes, spacing } from "@/constants/layout";
import { sessionOf } from "@/domain/cbt/content/catalogue";
import { type ExerciseId, exerciseKey } from "@/domain/cbt/content/exercises";
import { EXERCISE_WORDS } from "@/domain/cbt/exerciseWording";
import { useHasPastExercises } from "@/hooks/cbt/usePastExercises";
import { EXERCISE_LOOKS } from "./exerciseLooks";

type Props = { exercise: ExerciseId };

const COVERS = { untangle: Untangle, "worry-log": WorryLog };

/** Starts an exercise and, once there are any, leads to the past ones. */
export function ExerciseCard({ exercise }: Props) {
    const navigation = useNavigation();
    const hasPast = useHasPastExercises(exercise);
    const { title, summary } = sessionOf(exerciseKey(exercise));
    const { past } = EXERCISE_WORDS[exercise];
    return (
        <Card style={styles.card}>
            <Touchable
                label={`${title}, ${summary}`}
                onPress={() =>
                    navigation.navigate(EXERCISE_LOOKS[exercise].route)
                }
                style={styles.start}
            >
                <CoverDrawing drawing={COVERS[exercise]} />
                <View style={styles.words}>
                    <Text variant="strong">{title}</Text>
                    <Text variant="caption" soft>
                        {summary}
                    </Text>
                </View>
            </Touchable>
            {hasPast && (
                <Touchable
                    label={past}
                    onPress={() =>
                        navigation.navigate("PastExercises", { exercise })
                    }
                    style={styles.past}
                >
                    <Text variant="smallStrong" soft style={styles.shrinks}>
                        {past}
                    </Text>
                    <Icon
                        name="chevron-right"
                        size={20}
                        color={colors.textSoft}
                    />
                </Touchable>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexGrow: 1, gap: 0, padding: 0, overflow: "hidden" },
    start: { flexGrow: 1 },
    words: { gap: 2, padding: spacing.gap, paddingTop: spacing.sm },
    past: {
        minHeight: sizes.touch,
        flexDirection: "row",
        alignItems: "center",
        justifyContent: "space-between",
        paddingLeft: spacing.gap,
        paddingRight: spacing.sm,
        borderTopWidth: 1,
        borderTopColor: colors.raised,
    },
    shrinks: { flexShrink: 1 },
});
