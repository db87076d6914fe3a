import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { MoodFace } from "@/components/common/art/MoodFace";
import { Touchable } from "@/components/common/buttons/Touchable";
import { Card } from "@/components/common/card/Card";
import { Text } from "@/components/common/text/Text";
import { MOODS } from "@/domain/entities/moodEntry";
import { capitalise } from "@/domain/text/wording";
import { useIsNarrow } from "@/hooks/layout/useIsNarrow";

type Props = { isNew: boolean };

/** Today's question. A face opens the check-in with that mood chosen. */
export function AskCard({ isNew }: Props) {
    const navigation = useNavigation();
    const faceSize = useIsNarrow() ? 46 : 52;
    return (
        <Card>
            <Text variant="heading" role="heading" maxScale={1.2}>
                {isNew
                    ? "No check-ins yet — how are you today?"
                    : "How are you today?"}
            </Text>
            <View style={styles.faces}>
                {MOODS.map(mood => (
                    <Touchable
                        key={mood}
                        label={capitalise(mood)}
                        onPress={() => navigation.navigate("CheckIn", { mood })}
                        style={styles.face}
                    >
                        <MoodFace mood={mood} size={faceSize} />
                        <Text variant="small" soft maxScale={1.2}>
                            {capitalise(mood)}
                        </Text>
                    </Touchable>
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    faces: { flexDirection: "row", marginHorizontal: -8 },
    face: { flex: 1, alignItems: "center" },
});
