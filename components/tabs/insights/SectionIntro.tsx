import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SectionTitle } from "@/components/common/text/SectionTitle";
import { Text } from "@/components/common/text/Text";

type Props = { title: string; note: string; right?: ReactNode };

export function SectionIntro({ title, note, right }: Props) {
    return (
        <View style={styles.intro}>
            <View style={styles.words}>
                <SectionTitle title={title} />
                <Text variant="caption" soft>
                    {note}
                </Text>
            </View>
            {right}
        </View>
    );
}

const styles = StyleSheet.create({
    intro: { flexDirection: "row", alignItems: "flex-start" },
    words: { flex: 1 },
});
