import { StyleSheet, View } from "react-native";
import { Text } from "@/components/common/text/Text";
import { Card } from "@/components/common/card/Card";
import {
    Columns,
    Disc,
    Key,
    useWordsFit,
} from "@/components/tabs/tools/cbt/drawing/marks";
import { spacing } from "@/constants/layout";
import type { Step } from "@/domain/cbt/content/programme";

/** What the six sessions will teach, above the first one's cautions. */
export function ProgrammeOffer({ title, marks }: NonNullable<Step["offer"]>) {
    const wordsFit = useWordsFit();
    return (
        <>
            <Text variant="headline" role="heading">
                {title}
            </Text>
            <Card style={styles.card}>
                {wordsFit ? (
                    <>
                        <View style={styles.discs}>
                            {marks.map(mark => (
                                <Disc key={mark.label} mark={mark} />
                            ))}
                        </View>
                        <Columns marks={marks} />
                    </>
                ) : (
                    <Key marks={marks} />
                )}
            </Card>
        </>
    );
}

const styles = StyleSheet.create({
    card: { paddingHorizontal: spacing.gap },
    discs: { flexDirection: "row", justifyContent: "space-around" },
});
